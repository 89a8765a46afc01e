import {readdir} from 'node:fs/promises';
import {upsertStoredFile} from '../../server/src/files/storedFiles';
import {buildAttachment, buildConcertRecords} from '../builders/buildRecords';

/** Pushes a concert with one attachment record. */
export async function pushAttachment(user, overrides = {}) {
  const records = buildConcertRecords();
  const [concert] = records.concerts;
  const attachment = buildAttachment({concertId: concert.id, ...overrides});
  await user.pushRecords({...records, attachments: [attachment]});
  return {concert, attachment, filePath: `/files/${attachment.storageKey}`};
}

export function uploadFile(user, filePath, body) {
  return user.sendRequest('PUT', filePath, body, {
    'content-type': 'application/octet-stream',
  });
}

export function listTemporaryFileNames(api) {
  return readdir(`${api.server.config.FILES_DIRECTORY}/tmp`);
}

/** Makes the account's other files total `byteCount`, without writing them. */
export function setStoredBytes(pool, userId, byteCount) {
  return upsertStoredFile(pool, userId, userId, byteCount);
}
