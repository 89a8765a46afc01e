import {fireEventAsync, screen} from '@testing-library/react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {VerifyCodeScreen} from './VerifyCodeScreen';

async function renderVerifyCodeScreen() {
  const services = await createTestServices();
  const {navigationActions} = await renderScreen(VerifyCodeScreen, services, {
    email: 'user@example.com',
  });
  return {...services, navigationActions};
}

test('returns to sign-in when the device cannot store the diary', async () => {
  const {platform, navigationActions} = await renderVerifyCodeScreen();
  jest
    .spyOn(platform.fileStorage, 'deletePath')
    .mockRejectedValue(new Error('EIO'));
  fetch.mockResolvedValueOnce(
    Response.json({token: 'new-token', account: {id: 'account-2'}}),
  );

  await fireEventAsync.changeText(
    screen.getByLabelText('Six-digit code'),
    '123456',
  );

  await screen.findByText(/Couldn't set up your diary/);
  expect(navigationActions).toMatchObject([
    {type: 'POP_TO', payload: {name: 'SignIn'}},
  ]);
});

test('counts the time in the background towards the resend delay', async () => {
  await renderVerifyCodeScreen();
  const getNowMs = Date.now;

  jest.spyOn(Date, 'now').mockImplementation(() => getNowMs() + 30_000);

  expect(
    await screen.findByRole('button', {name: 'Send a new code'}),
  ).toBeEnabled();
});
