import {fireEvent, screen} from '@testing-library/react-native';
import {
  createTestServices,
  renderScreen,
} from '../../../../test/app/renderScreen';
import {PermissionNotice} from './PermissionNotice';

test('opens the exact-alarm setting while it is off', async () => {
  const services = await createTestServices();
  const {notifier} = services.platform;
  notifier.canScheduleExactAlarms = async () => false;
  notifier.openExactAlarmSettings = jest.fn();
  await renderScreen(PermissionNotice, services);

  fireEvent.press(await screen.findByText('Get reminders on time'));

  expect(notifier.openExactAlarmSettings).toHaveBeenCalledTimes(1);
});
