<!doctype html>
<title>Going Twice</title>
<script>
  window.opener.postMessage(location.search, location.origin);
</script>
