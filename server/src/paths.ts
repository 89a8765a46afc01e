import path from 'node:path';

// src/ and the compiled dist/ are both one level below the package root.
const PACKAGE_DIRECTORY = path.join(__dirname, '..');

/** A sibling entry point: TypeScript in src/, and JavaScript in dist/. */
export const TICKET_READER_PATH = path.join(
  __dirname,
  `ticketReader${path.extname(__filename)}`,
);
export const MIGRATIONS_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'migrations');
export const DATA_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'data');
export const TEMPLATES_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'templates');
export const PUBLIC_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'public');
export const APP_STORE_ROOT_CERTIFICATE_PATH = path.join(
  PACKAGE_DIRECTORY,
  'certificates/AppleRootCA-G3.pem',
);
