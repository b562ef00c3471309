module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        cwd: 'packagejson',
        alias: {
          '@core': './src/core',
          '@features': './src/features',
          '@navigation': './src/navigation',
          '@shared': './src/shared',
          '@testing': './testing',
        },
      },
    ],
    'react-native-worklets/plugin',
  ],
};
