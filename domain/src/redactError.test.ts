import {redactError} from './redactError';

test('keeps the name, the code and the frames', () => {
  const error = Object.assign(new RangeError('too long'), {code: '22001'});

  expect(redactError(error)).toEqual({
    name: 'RangeError',
    code: '22001',
    stack: expect.stringContaining('redactError.test.ts'),
  });
});

test('drops a message line that looks like a frame', () => {
  const error = new Error('notes "Met Sam\n    at the Barrowland"');

  expect(JSON.stringify(redactError(error))).not.toMatch(/Met Sam|Barrowland/);
});

test('reports only the type of a thrown string', () => {
  expect(redactError('Met Sam')).toEqual({name: 'string', stack: ''});
});
