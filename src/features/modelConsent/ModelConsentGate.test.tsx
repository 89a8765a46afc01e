import {screen, userEvent} from '@testing-library/react-native';
import {Text} from 'react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {capabilitiesApi} from '../../store/capabilitiesApi';
import {settingsChanged} from '../../store/settingsSlice';
import {ModelConsentGate} from './ModelConsentGate';
import {useAssistantOptions} from './useAssistantOptions';

const DISCLOSURE = {providerName: 'Acme AI', tasks: ['questions', 'bios']};

function ConsentText() {
  return (
    <Text>
      hasModelConsent: {String(useAssistantOptions().hasModelConsent)}
    </Text>
  );
}

async function renderGate({task = 'questions', modelConsent = null} = {}) {
  const services = await createTestServices();
  services.store.dispatch(settingsChanged({modelConsent}));
  await services.store.dispatch(
    capabilitiesApi.util.upsertQueryData('getCapabilities', undefined, {
      modelDisclosure: DISCLOSURE,
    }),
  );
  await renderScreen(
    () => (
      <ModelConsentGate task={task}>
        <ConsentText />
      </ModelConsentGate>
    ),
    services,
  );
}

test.each([
  ['Allow', 'hasModelConsent: true'],
  ["Don't allow", 'hasModelConsent: false'],
])('shows the screen after "%s"', async (label, expectedText) => {
  await renderGate();

  await userEvent.press(screen.getByText(label));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['for a task that the model does not get', {task: 'scans'}],
  ['after a refusal', {modelConsent: {...DISCLOSURE, isGranted: false}}],
])('does not ask %s', async (_description, options) => {
  await renderGate(options);

  expect(screen.getByText('hasModelConsent: false')).toBeOnTheScreen();
});

test.each([{providerName: 'Other AI'}, {tasks: ['bios']}])(
  'asks again if the consent was for %j',
  async overrides => {
    await renderGate({
      modelConsent: {...DISCLOSURE, ...overrides, isGranted: true},
    });

    expect(screen.getByText('Share with Acme AI?')).toBeOnTheScreen();
  },
);
