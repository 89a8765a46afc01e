import {CodedError} from '@stublight/domain/CodedError';
import {createErrorReporter} from './createErrorReporter';

function reportErrors(errors, isEnabled = true) {
  const reports = [];
  errors.forEach(
    createErrorReporter(
      {reportError: report => reports.push(report)},
      () => isEnabled,
    ),
  );
  return reports;
}

test('reports errors of one throw site once', () => {
  const errors = ['first', 'second'].map(message => new TypeError(message));

  expect(reportErrors(errors)).toHaveLength(1);
});

test('reports errors of two kinds', () => {
  expect(reportErrors([new TypeError(), new RangeError()])).toMatchObject([
    {name: 'TypeError'},
    {name: 'RangeError'},
  ]);
});

test('omits the message', () => {
  expect(JSON.stringify(reportErrors([new Error('Met Sam')]))).not.toContain(
    'Met Sam',
  );
});

test('ignores expected errors', () => {
  expect(
    reportErrors([
      new CodedError('timeout', ''),
      {code: 'timeout', message: ''},
    ]),
  ).toEqual([]);
});

test('reports nothing while crash reports are off', () => {
  expect(reportErrors([new TypeError()], false)).toEqual([]);
});
