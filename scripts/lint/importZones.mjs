import {readdirSync} from 'node:fs';
import {xor} from 'es-toolkit';

// In each list, an entry imports only from the entries after it, so there is no cycle.

const APP_LAYERS = [
  'src/navigation/**',
  'src/features/**',
  'src/{components,sync}/**',
  'src/{store,database,i18n,theme}/**',
  'src/{errors,http,scheduler}/**',
  'src/platform/**',
  'domain/**',
];

const FEATURES = [
  'home',
  'settings',
  'concertDetail',
  'concertDay',
  'diary',
  'photoImport',
  'festivals',
  'companions',
  'tours',
  'songs',
  'artistsAndVenues',
  'discover',
  'stats',
  'search',
  'filters',
  'bulkEdit',
  'chat',
  'extraction',
  'modelConsent',
  'concertForm',
  'import',
  'cleanup',
  'export',
  'recentlyDeleted',
  'wishlist',
  'sharing',
  'account',
  'premium',
  'map',
  'music',
  'setlists',
  'weather',
  'reminders',
  'widgets',
  'attachments',
  'deepLinks',
  'crashReports',
];

const SERVER_MODULES = [
  'capabilities',
  'account',
  'auth',
  'billing',
  'assistant',
  'purge',
  'sharing',
  'sync',
  'health',
  'files',
  'places',
  'music',
  'weather',
  'appLinks',
  'legal',
  'openApi',
  'users',
  'http',
  'logging',
  'database',
];

function buildLayerZones(layers) {
  return layers
    .slice(1)
    .map((target, index) => ({target, from: layers.slice(0, index + 1)}));
}

function buildDirectoryZones(parentPath, names) {
  const directoryNames = readdirSync(
    new URL(`../../${parentPath}`, import.meta.url),
    {withFileTypes: true},
  )
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
  const unmatchedNames = xor(directoryNames, names);
  if (unmatchedNames.length > 0)
    throw new Error(
      `The import order of ${parentPath} and its directories differ in: ${unmatchedNames}`,
    );
  return buildLayerZones(names.map(name => `${parentPath}/${name}/**`));
}

export const IMPORT_ZONES = [
  ...buildLayerZones(APP_LAYERS),
  ...buildDirectoryZones('src/features', FEATURES),
  ...buildDirectoryZones('server/src', SERVER_MODULES),
  ...FEATURES.map(feature => ({
    target: `src/features/!(${feature})/**`,
    from: `src/features/${feature}/components/**`,
    message: 'The components directory is private to its feature.',
  })),
  {
    target: 'domain/src/{records,text,time}/**',
    from: 'domain/src/!(records|text|time)/**',
  },
  {
    target: ['src', 'domain', 'server'],
    from: ['dev', 'test', 'bench', 'scripts'],
  },
  {target: ['src', 'domain'], from: 'server'},
  {target: ['server', 'domain'], from: 'src'},
  {
    target: ['src/*.{ts,tsx}', 'src/!(platform)/**', 'src/platform/*.ts'],
    from: 'src/platform/native',
  },
];
