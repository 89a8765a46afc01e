const {devDependencies} = require('./package.json');

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without the runtime's version, Babel copies its newer helpers into every module.
      {enableBabelRuntime: devDependencies['@babel/runtime']},
    ],
  ],
  plugins: [
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    // Leaves Paper's unused components out of a release bundle.
    // The patch in patches/ adds the two themes that its mappings lack.
    production: {plugins: ['react-native-paper/babel']},
  },
};
