import {createTestUser, setUpTestApi} from '../../../../test/server/testApi';

const api = setUpTestApi();

test.each([
  ['Europe/London', 'United Kingdom'],
  ['America/New_York', 'United States'],
])(
  'a description from a device in %s puts Stamford in the %s',
  async (timezone, country) => {
    const user = await createTestUser(api);

    const response = await user.sendRequest('POST', '/assistant/descriptions', {
      text: 'Saw Low at the Corn Exchange in Stamford on 3 May 2019',
      today: '2027-01-08',
      timezone,
    });

    expect(response.json().values.venue).toMatchObject({country});
  },
);
