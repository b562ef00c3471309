const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro would otherwise watch the Python environment and the development media.
  resolver: {blockList: [/[/\\]\.venv[/\\]/, /[/\\]\.dev-state[/\\]/]},
});
