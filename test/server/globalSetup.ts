import {createTemporaryDatabase, dropDatabase} from '../../dev/postgres';

export default async function setUpDatabase(project) {
  const databaseUrl = await createTemporaryDatabase();
  project.provide('databaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
