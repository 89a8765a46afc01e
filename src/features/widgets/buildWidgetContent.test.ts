import {EMPTY_SNAPSHOT} from '@stublight/domain/widgets/diarySnapshot';
import {buildWidgetContent} from './buildWidgetContent';

const CONCERT = {
  localDate: '2030-01-15',
  timezone: 'Europe/London',
  countdownStartAt: Date.parse('2030-01-14T20:00Z'),
  startAt: Date.parse('2030-01-15T20:00Z'),
  expiresAt: Date.parse('2030-01-15T21:00Z'),
};

function getCountdownText(concert, isoTime) {
  const snapshot = {...EMPTY_SNAPSHOT, concerts: [concert]};
  return buildWidgetContent(snapshot, Date.parse(isoTime)).countdown;
}

test.each([
  ['2030-01-08T23:00Z', 'In 7 days'],
  ['2030-01-14T19:59Z', 'Tomorrow'],
  ['2030-01-14T20:00Z', 'In 24 hours'],
  ['2030-01-15T18:50Z', 'In 1 hour'],
  ['2030-01-15T19:30Z', 'Starts soon'],
  ['2030-01-15T20:00Z', 'On now'],
])('at %s the countdown reads "%s"', (isoTime, expected) => {
  expect(getCountdownText(CONCERT, isoTime)).toBe(expected);
});

test('counts no hours to an unknown start time', () => {
  const concert = {...CONCERT, countdownStartAt: null};

  expect(getCountdownText(concert, '2030-01-15T15:00Z')).toBe('Today');
});

test('links an empty widget to the concert form', () => {
  expect(buildWidgetContent(EMPTY_SNAPSHOT, 0)).toMatchObject({
    title: 'Nothing booked',
    url: 'stublight://add',
  });
});
