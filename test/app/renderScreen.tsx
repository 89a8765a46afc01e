import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {configure, renderAsync} from '@testing-library/react-native';
import {createRandomId} from '@stublight/domain/records/recordIds';
import {AppProviders} from '../../src/AppProviders';
import {createAppServices} from '../../src/createAppServices';
import {setDatabaseOwner} from '../../src/database/databaseOwner';
import {markPullCompleted} from '../../src/database/replication/completedPull';
import {api} from '../../src/store/api';
import {sessionStarted} from '../../src/store/sessionSlice';
import {connectivityChanged} from '../../src/store/syncSlice';
import {createFakeAdapters} from '../fakes/createFakeAdapters';

configure({asyncUtilTimeout: 15_000});

const Stack = createNativeStackNavigator();
const stores = [];

// A cached response has a 60-second timer, which would keep Jest from exiting.
afterEach(() => {
  for (const store of stores.splice(0))
    store.dispatch(api.util.resetApiState());
});

/**
 * Returns signed-in `{database, store, platform}` over real SQLite. There is no
 * API: every request fails as a network error, so server flows belong in test/e2e.
 */
export async function createTestServices({
  isPremium = false,
  isOnline = false,
  hasCompletedPull = true,
} = {}) {
  jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  const services = await createAppServices(
    await createFakeAdapters(),
    'http://127.0.0.1',
  );
  stores.push(services.store);
  const account = {
    id: createRandomId(),
    email: 'user@example.com',
    createdAt: 0,
    premium: isPremium,
    musicLinked: false,
  };
  await setDatabaseOwner(services.database, account.id);
  if (hasCompletedPull) await markPullCompleted(services.database);
  services.store.dispatch(
    sessionStarted({token: 'test-token', account, isOnboarding: false}),
  );
  services.store.dispatch(connectivityChanged(isOnline));
  return services;
}

/** Renders `Screen` as the only route. `navigationActions` collects its attempts to go elsewhere. */
export async function renderScreen(Screen, services, params) {
  const navigationActions = [];
  await renderAsync(
    <AppProviders services={services}>
      <NavigationContainer
        onUnhandledAction={action => navigationActions.push(action)}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen
            name="ScreenUnderTest"
            component={Screen}
            initialParams={params}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return {navigationActions};
}
