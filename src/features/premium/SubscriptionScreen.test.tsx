import {screen} from '@testing-library/react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {SubscriptionScreen} from './SubscriptionScreen';

test('shows premium that was bought on another device', async () => {
  const services = await createTestServices();
  const subscription = {
    status: 'active',
    plan: 'yearly',
    expiresAt: Date.parse('2028-01-08T12:00Z'),
  };
  fetch.mockImplementation(async url =>
    url.endsWith('/billing/subscription')
      ? Response.json(subscription)
      : new Response(null, {status: 503}),
  );

  await renderScreen(SubscriptionScreen, services);

  await screen.findByText(/^Paid until .*2028/);
  expect(screen.getByText('Premium is on')).toBeOnTheScreen();
});

test('offers no purchase or restore on a device without the store', async () => {
  const services = await createTestServices();
  services.platform.billing.isAvailable = false;

  await renderScreen(SubscriptionScreen, services);

  await screen.findByText(/aren't available on Android/);
  expect(screen.queryByText('Subscribe or restore')).toBeNull();
});
