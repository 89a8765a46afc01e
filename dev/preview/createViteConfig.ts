import path from 'node:path';
import {transformAsync} from '@babel/core';
import type {InlineConfig, Plugin, ProxyOptions} from 'vite';
import type {DevApi} from '../startDevApi';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

// `.web.js` selects the web builds that libraries ship. The project has no such file.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const WORKLET_LIBRARY_PATTERN =
  /node_modules\/react-native-(reanimated|sortables|keyboard-controller)\/.*\.js$/;
const PROJECT_SOURCE_PATTERN = /^(?!.*node_modules).*\.tsx?$/;

function createWorkletsPlugin(pathPatterns: RegExp[]): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: pathPatterns,
        code: /worklet|useAnimated|useDerivedValue|Gesture\./,
      },
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id,
          cwd: PROJECT_DIRECTORY,
          configFile: false,
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code;
      },
    },
  };
}

/** Serves the API at `/api` and each fake at `/fakes/<name>`, so that the browser needs no CORS. */
function createProxyTable({
  url,
  fakeUrls,
}: Pick<DevApi, 'url' | 'fakeUrls'>): Record<string, ProxyOptions> {
  const routes = [
    {prefix: '/api/', target: url},
    ...Object.entries(fakeUrls).map(([name, target]) => ({
      prefix: `/fakes/${name}/`,
      target,
    })),
  ];
  return Object.fromEntries(
    routes.map(({prefix, target}) => [
      prefix,
      {target, rewrite: requestPath => requestPath.replace(prefix, '/')},
    ]),
  );
}

export function createViteConfig(
  api: Pick<DevApi, 'url' | 'fakeUrls'>,
  port: number,
  mode: 'development' | 'production',
): InlineConfig {
  const listenOptions = {host: '127.0.0.1', port, proxy: createProxyTable(api)};
  return {
    mode,
    configFile: false,
    logLevel: 'warn',
    root: __dirname,
    cacheDir: path.join(PROJECT_DIRECTORY, '.cache/vite'),
    define: {__DEV__: String(mode === 'development'), global: 'globalThis'},
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
    },
    plugins: [
      createWorkletsPlugin([WORKLET_LIBRARY_PATTERN, PROJECT_SOURCE_PATTERN]),
    ],
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        plugins: [createWorkletsPlugin([WORKLET_LIBRARY_PATTERN])],
      },
    },
    build: {
      outDir: path.join(PROJECT_DIRECTORY, '.cache/preview'),
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        checks: {
          moduleLevelDirective: false,
          bundlerTimings: false,
          importIsUndefined: false,
        },
      },
    },
    server: listenOptions,
    preview: listenOptions,
  };
}
