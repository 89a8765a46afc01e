import {isMusicConfigured, musicConfigSchema} from './musicConfig';

function getInvalidVariables(environment) {
  return musicConfigSchema
    .safeParse(environment)
    .error.issues.flatMap(issue => issue.path);
}

test('configures no service by default', () => {
  expect(isMusicConfigured(musicConfigSchema.parse({}))).toBe(false);
});

test('names each variable that MUSIC_API_URL needs', () => {
  expect(getInvalidVariables({MUSIC_API_URL: 'https://music.test'})).toEqual([
    'MUSIC_KIT_SCRIPT_URL',
    'MUSIC_TEAM_ID',
    'MUSIC_KEY_ID',
    'MUSIC_PRIVATE_KEY',
  ]);
});

test('refuses a private key that is not PEM', () => {
  expect(getInvalidVariables({MUSIC_PRIVATE_KEY: 'AuthKey.p8'})).toEqual([
    'MUSIC_PRIVATE_KEY',
  ]);
});
