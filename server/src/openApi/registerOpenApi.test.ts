import {format} from 'prettier';
import {setUpTestApi} from '../../../test/server/testApi';

const api = setUpTestApi();

// `npm run docs:openapi` rewrites the file.
test('docs/openapi.yaml describes the current routes', async () => {
  const yamlText = await format(api.server.swagger({yaml: true}), {
    parser: 'yaml',
    singleQuote: true,
  });

  await expect(yamlText).toMatchFileSnapshot('../../../docs/openapi.yaml');
});
