# Installs and starts whichever prerequisites the machine lacks. Sourced by .ci/run.
# Node and ktlint come from conda-forge, so micromamba must be on PATH.

TOOLS_DIRECTORY="${XDG_CACHE_HOME:-$HOME/.cache}/going-twice-ci"
KTLINT_PREFIX="$TOOLS_DIRECTORY/ktlint"
export PATH="$PATH:$TOOLS_DIRECTORY/node/bin:$TOOLS_DIRECTORY/poetry/bin"

has_command() {
  command -v "$1" >/dev/null
}

install_debian_packages() {
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends "$@"
}

install_conda_package() {
  local prefix=$1 package=$2
  micromamba create --yes --quiet --prefix "$prefix" --channel conda-forge "$package"
}

install_poetry() {
  python3 -m venv "$TOOLS_DIRECTORY/poetry"
  "$TOOLS_DIRECTORY/poetry/bin/pip" install --quiet 'poetry>=2,<3'
}

start_postgresql() {
  pg_isready --quiet || service postgresql start
  timeout 60 bash -c 'until pg_isready --quiet; do sleep 1; done'
  psql --dbname postgres --command '' 2>/dev/null ||
    runuser -u postgres -- createuser --createdb "$(id -un)"
}

provide_prerequisites() {
  has_command node || install_conda_package "$TOOLS_DIRECTORY/node" nodejs=22
  python3 -c 'import ensurepip' 2>/dev/null || install_debian_packages python3 python3-venv
  has_command poetry || install_poetry
  has_command chromium || install_debian_packages chromium
  has_command pg_ctlcluster || install_debian_packages postgresql
  [ -x "$KTLINT_PREFIX/bin/ktlint" ] || install_conda_package "$KTLINT_PREFIX" ktlint=1.8
  start_postgresql
}
