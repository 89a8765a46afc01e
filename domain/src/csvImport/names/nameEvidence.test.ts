import {createNameEvidence} from './nameEvidence';

test('two names separated by a semicolon are not the name that joins them', () => {
  const {isWholeName} = createNameEvidence([], ['Wolf Alice']);

  expect(isWholeName('Wolf; Alice')).toBe(false);
});
