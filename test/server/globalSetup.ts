import {execSync} from 'node:child_process';
import {createTemporaryDatabase, dropDatabase} from '../../dev/postgres';

/** Compiles the server and creates a database, once for all test files. */
export default async function setUpTestRun(project) {
  execSync('npm run build --workspace server', {stdio: 'pipe'});
  const databaseUrl = await createTemporaryDatabase();
  project.provide('databaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
