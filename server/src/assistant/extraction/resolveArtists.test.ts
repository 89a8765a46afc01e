import {HttpError} from '../../http/HttpError';
import {resolveArtists} from './resolveArtists';

function createCatalog(getCatalogResource) {
  return {client: {getCatalogResource}, log: {warn: vi.fn()}};
}

test("logs the catalogue's failure", async () => {
  const error = new HttpError(502, 'provider_failed', 'host is unreachable');
  const catalog = createCatalog(() => Promise.reject(error));

  await resolveArtists(['Blur'], catalog);

  expect(catalog.log.warn).toHaveBeenCalledWith(
    'Catalogue search failed: host is unreachable',
  );
});

test('keeps the name when the catalogue never answers', async () => {
  const catalog = createCatalog(() => new Promise(() => {}));

  expect(await resolveArtists(['Blur'], catalog)).toEqual([{name: 'Blur'}]);
});

test('rejects with an error that is not a failure of the catalogue', async () => {
  const catalog = createCatalog(() => Promise.reject(new TypeError('bug')));

  await expect(resolveArtists(['Blur'], catalog)).rejects.toThrow(TypeError);
});
