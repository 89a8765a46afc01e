import {parseConfig} from './config';

const REQUIRED_VARIABLES = {
  PUBLIC_URL: 'https://api.example.com',
  DATABASE_URL: 'postgres://127.0.0.1/stublight',
  SECRET_KEY: 'x'.repeat(32),
  FILES_DIRECTORY: '/var/lib/stublight',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'hello@example.com',
  OPERATOR_NAME: 'Example Operator',
  OPERATOR_EMAIL: 'support@stublight.test',
  TRUSTED_PROXIES: 'none',
};

test.each(Object.keys(REQUIRED_VARIABLES))(
  'names %s among the unset variables',
  name => {
    expect(() => parseConfig({})).toThrow(`${name}: Must be set`);
  },
);

test.each([
  ['PORT', 'eighty'],
  ['SECRET_KEY', 'short'],
  ['TRUSTED_PROXIES', 'everyone'],
  ['APPLE_SIGN_IN_PRIVATE_KEY', 'AuthKey.p8'],
  ['PREMIUM_FOR_ALL_USERS', 'maybe'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => parseConfig({...REQUIRED_VARIABLES, [name]: value})).toThrow(
    name,
  );
});

test('names the rest of a partly set Apple key', () => {
  expect(() =>
    parseConfig({...REQUIRED_VARIABLES, APPLE_SIGN_IN_TEAM_ID: 'TEAM'}),
  ).toThrow(/APPLE_SIGN_IN_KEY_ID.*\nAPPLE_SIGN_IN_PRIVATE_KEY/);
});

test('treats an empty variable as unset', () => {
  expect(parseConfig({...REQUIRED_VARIABLES, PORT: ''}).PORT).toBe(3000);
});

test('splits a list at commas and spaces', () => {
  const config = parseConfig({
    ...REQUIRED_VARIABLES,
    TRUSTED_PROXIES: '10.0.0.0/8, ::1',
  });

  expect(config.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});

test('trusts no proxy when TRUSTED_PROXIES is "none"', () => {
  expect(parseConfig(REQUIRED_VARIABLES).TRUSTED_PROXIES).toEqual([]);
});
