const {devDependencies} = require('./package.json');

const PRESET = 'module:@react-native/babel-preset';
// Without the runtime's version, Babel copies its newer helpers into every module.
const PRESET_OPTIONS = {enableBabelRuntime: devDependencies['@babel/runtime']};

module.exports = {
  presets: [[PRESET, PRESET_OPTIONS]],
  overrides: [
    {
      // Metro's inline requires skip default imports, through which these
      // would load every native library and every SVG element at launch.
      include: ['src/platform/native', 'node_modules/react-native-svg'],
      presets: [
        [PRESET, {...PRESET_OPTIONS, lazyImportExportTransform: () => true}],
      ],
    },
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
