<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="data:," />
    <title>Going Twice</title>
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/assets/src/assets/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-Medium;
        src: url(/assets/src/assets/fonts/Inter-Medium.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/assets/src/assets/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Inter-Bold;
        src: url(/assets/src/assets/fonts/Inter-Bold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: black;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
      }
      /* Fields draw their own focus ring. */
      input,
      textarea {
        outline: none;
      }
      /* native-stack hides covered screens with display: none, where FlashList measures every row as 0 high and mounts them all. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root" data-api-url="%API_URL%"></div>
    <script
      type="module"
      src="/dev/index.bundle?platform=web&dev=true"
    ></script>
  </body>
</html>
