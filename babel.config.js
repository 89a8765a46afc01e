const {devDependencies} = require('./package.json');

/**
 * Metro's inline requires skip default imports, so a launch would evaluate
 * these libraries, and every element of react-native-svg.
 */
const LAZY_IMPORT_PATTERN =
  /^react-native-(blob-util|pdf|share)$|^\.\/elements\//;

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        // Without the runtime's version, Babel copies its newer helpers into every module.
        enableBabelRuntime: devDependencies['@babel/runtime'],
        lazyImportExportTransform: specifier =>
          LAZY_IMPORT_PATTERN.test(specifier),
      },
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
