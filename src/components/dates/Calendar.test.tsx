import {fireEvent, screen} from '@testing-library/react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {Calendar} from './Calendar';

async function renderCalendar(date) {
  const onSelect = jest.fn();
  const CalendarScreen = () => (
    <Calendar date={date} today="2027-01-08" onSelect={onSelect} />
  );
  await renderScreen(CalendarScreen, await createTestServices());
  return onSelect;
}

test('names each day by its full date', async () => {
  const onSelect = await renderCalendar('2024-02-10');

  fireEvent.press(screen.getByLabelText(/^Thursday,? 29 February 2024$/));

  expect(onSelect).toHaveBeenCalledWith('2024-02-29');
});

test('announces which day is selected', async () => {
  await renderCalendar('2024-02-10');

  expect(screen.getByLabelText(/ 10 February 2024$/)).toBeSelected();
});

test('shows every day of a month that spans six weeks', async () => {
  await renderCalendar('2026-03-10');

  expect(screen.getAllByLabelText(/\d March 2026$/)).toHaveLength(31);
});
