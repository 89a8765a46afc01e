import {fireEventAsync, screen} from '@testing-library/react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {sessionEnded} from '../../store/sessionSlice';
import {VerifyCodeScreen} from './VerifyCodeScreen';

async function renderVerifyCodeScreen() {
  const services = await createTestServices();
  services.store.dispatch(sessionEnded('signedOut'));
  const {navigationActions} = await renderScreen(VerifyCodeScreen, services, {
    email: 'user@example.com',
  });
  return {...services, navigationActions};
}

function skipResendDelay() {
  const resendAt = Date.now() + 30_000;
  jest.spyOn(Date, 'now').mockReturnValue(resendAt);
}

function enterCode(text) {
  return fireEventAsync.changeText(
    screen.getByLabelText('Six-digit code'),
    text,
  );
}

test('returns to sign-in when the device cannot store the diary', async () => {
  const {platform, navigationActions} = await renderVerifyCodeScreen();
  jest
    .spyOn(platform.fileStorage, 'deletePath')
    .mockRejectedValue(new Error('EIO'));
  fetch.mockResolvedValueOnce(
    Response.json({token: 'new-token', account: {id: 'account-2'}}),
  );

  await enterCode('123456');

  await screen.findByText(/Couldn't set up your diary/);
  expect(navigationActions).toMatchObject([
    {type: 'POP_TO', payload: {name: 'SignIn'}},
  ]);
});

test('counts the time in the background towards the resend delay', async () => {
  await renderVerifyCodeScreen();

  skipResendDelay();

  expect(
    await screen.findByRole('button', {name: 'Send a new code'}),
  ).toBeEnabled();
});

test('empties the field after a wrong code', async () => {
  await renderVerifyCodeScreen();
  fetch.mockResolvedValueOnce(
    Response.json({code: 'incorrect_code', message: ''}, {status: 400}),
  );

  await enterCode('123456');

  await screen.findByText(/That code isn't right/);
  expect(await screen.findByDisplayValue('')).toBeOnTheScreen();
});

test('empties the field after a new code is sent', async () => {
  await renderVerifyCodeScreen();
  await enterCode('123');
  skipResendDelay();
  fetch.mockResolvedValueOnce(new Response(null, {status: 204}));

  await fireEventAsync.press(await screen.findByText('Send a new code'));

  expect(await screen.findByDisplayValue('')).toBeOnTheScreen();
});

test('a pasted code replaces the digits in the field', async () => {
  await renderVerifyCodeScreen();
  await enterCode('12');

  await enterCode('12987654');

  expect(await screen.findByDisplayValue('987654')).toBeOnTheScreen();
});
