module.exports = {
  // Crash reports need one deep import, to redact React's own fatal errors.
  presets: [
    ['module:@react-native/babel-preset', { disableDeepImportWarnings: true }]
  ],
  plugins: [
    // zod 4 uses `export * as`, which the preset leaves for Metro to choke on.
    '@babel/plugin-transform-export-namespace-from',
    // Must come last.
    'react-native-worklets/plugin'
  ]
};
