import {artistResourceSchema, songResourceSchema} from './catalogResources';

test('reads an artist without artwork or genres', () => {
  expect(
    artistResourceSchema.parse({id: '1', attributes: {name: 'Pulp'}}),
  ).toEqual({
    catalogId: '1',
    name: 'Pulp',
    imageUrl: null,
    genre: null,
  });
});

function parseSong(attributes) {
  return songResourceSchema.parse({
    id: '1',
    type: 'songs',
    attributes: {name: 'Babies', artistName: 'Pulp', ...attributes},
  });
}

test('reads a song without optional attributes', () => {
  expect(parseSong({})).toMatchObject({
    durationMs: 0,
    artworkUrl: null,
    previewUrl: null,
    songUrl: null,
  });
});

test('cuts a title to the length of a record field without splitting a character', () => {
  expect(parseSong({name: `${'a'.repeat(199)}🎸`}).title).toBe('a'.repeat(199));
});

test('drops a URL that is not HTTP', () => {
  expect(parseSong({url: 'tel:123'}).songUrl).toBeNull();
});
