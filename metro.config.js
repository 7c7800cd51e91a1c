const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro would otherwise index and watch the server's virtual environment and the tool caches.
  resolver: {
    blockList: [
      /[/\\](\.venv|\.\w+_cache|\.hypothesis|__pycache__|test-results)([/\\]|$)/,
    ],
  },
});
