import {setUpTestApi} from '../../../test/server/testApi';

const api = setUpTestApi({
  OPERATOR_NAME: 'Smith & <Sons>',
  OPERATOR_EMAIL: 'help@example.com',
});

test.each(['/legal/privacy', '/legal/terms', '/legal/delete-account'])(
  '%s names the operator as text, with a contact link',
  async path => {
    const {body} = await api.server.inject(path);

    expect(body).toContain('Smith &amp; &lt;Sons&gt;');
    expect(body).toContain('href="mailto:help@example.com"');
  },
);
