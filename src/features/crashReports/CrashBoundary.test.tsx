import {fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {settingsChanged} from '../../store/settingsSlice';
import {CrashBoundary} from './CrashBoundary';

async function renderCrash({isCrashReportingEnabled = true} = {}) {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new TypeError('notes "Met Sam" cannot be rendered');
  });
  const services = await createTestServices();
  services.store.dispatch(settingsChanged({isCrashReportingEnabled}));
  await renderScreen(
    () => (
      <CrashBoundary>
        <Content />
      </CrashBoundary>
    ),
    services,
  );
  return {Content, reportError: services.platform.crashReporter.reportError};
}

test('reports a crash without its message', async () => {
  const {reportError} = await renderCrash();

  expect(reportError.mock.calls).toEqual([
    [{name: 'TypeError', stack: expect.not.stringContaining('Met Sam')}],
  ]);
});

test('reports nothing when crash reports are off', async () => {
  const {reportError} = await renderCrash({isCrashReportingEnabled: false});

  expect(reportError).not.toHaveBeenCalled();
});

test('renders the app again on request', async () => {
  const {Content} = await renderCrash();
  Content.mockReturnValue(<Text>Shows</Text>);

  fireEvent.press(screen.getByRole('button', {name: 'Back to my shows'}));

  expect(screen.getByText('Shows')).toBeOnTheScreen();
});
