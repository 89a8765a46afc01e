import {createMailTransport} from './createMailTransport';

// A transport connects only to send, so these tests contact no host.
test.each([
  'smtp://mail.example.com',
  'smtp://10.0.0.5:587',
  'smtp://127.0.0.1.example.com',
  'smtp://mail.example.com?requireTLS=false',
])('requires TLS for %s', smtpUrl => {
  expect(createMailTransport(smtpUrl).options.requireTLS).toBe(true);
});

test.each(['smtp://localhost', 'smtp://127.0.0.1:1025', 'smtp://[::1]:1025'])(
  'does not require TLS for %s',
  smtpUrl => {
    expect(createMailTransport(smtpUrl).options.requireTLS).toBeUndefined();
  },
);
