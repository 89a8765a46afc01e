import {startTestApi} from '../../../test/server/testApi';

test('/ready fails when the files directory cannot be written', async () => {
  const api = await startTestApi({
    FILES_DIRECTORY: `${__filename}/files`,
    LOG_LEVEL: 'silent',
  });
  onTestFinished(api.close);

  const response = await api.server.inject('/ready');

  expect([response.statusCode, response.json().message]).toEqual([
    503,
    'FILES_DIRECTORY is not writable',
  ]);
});
