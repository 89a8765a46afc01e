import {setUpTestApi} from '../../../test/server/testApi';
import {getMusicClient} from './musicClient';
import {getUserStorefront} from './userLibrary';

const api = setUpTestApi({MUSIC_TEAM_ID: 'WRONGTEAM1'});

test('reports a rejected developer token as provider_failed', async () => {
  const client = getMusicClient(api.server.config);

  await expect(
    getUserStorefront({client, userToken: 'subscriber.1'}),
  ).rejects.toMatchObject({code: 'provider_failed'});
});
