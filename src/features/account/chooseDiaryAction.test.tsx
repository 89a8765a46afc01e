import {createTestServices} from '../../../test/app/renderScreen';
import {accountReceived, sessionEnded} from '../../store/sessionSlice';
import {chooseDiaryAction} from './chooseDiaryAction';

let store;
let account;

beforeEach(async () => {
  ({store} = await createTestServices());
  ({account} = store.getState().session);
});

function refuseOldToken(code) {
  fetch.mockResolvedValueOnce(
    Response.json({code, message: ''}, {status: 401}),
  );
}

function chooseActionForNewId(email) {
  return store.dispatch(chooseDiaryAction({id: 'new-id', email}));
}

test('keeps the diary of the same account', async () => {
  expect(await store.dispatch(chooseDiaryAction(account))).toBe('keep');
});

test.each([
  ['unauthenticated', 'keep'],
  ['session_revoked', 'erase'],
  ['account_deleted', 'erase'],
])(
  'for the same address under a new id, %s means %s',
  async (code, expectedAction) => {
    refuseOldToken(code);

    expect(await chooseActionForNewId(account.email)).toBe(expectedAction);
  },
);

test("decides nothing without the server's answer", async () => {
  await expect(chooseActionForNewId(account.email)).rejects.toMatchObject({
    code: 'network_error',
  });
});

test('asks for another address', async () => {
  refuseOldToken('unauthenticated');

  expect(await chooseActionForNewId('other@example.com')).toBe('ask');
});

test('asks when neither account has an address', async () => {
  store.dispatch(accountReceived({...account, email: null}));
  refuseOldToken('unauthenticated');

  expect(await chooseActionForNewId(null)).toBe('ask');
});

test('asks when the device has a diary but no token', async () => {
  store.dispatch(sessionEnded('expired'));

  expect(await chooseActionForNewId(account.email)).toBe('ask');
});
