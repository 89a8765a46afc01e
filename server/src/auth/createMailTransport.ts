import {createTransport, type Transporter} from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTNAME_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** Insists on TLS unless the host is loopback, since a message holds a sign-in code. */
export function createMailTransport(smtpUrl: string): Transporter {
  const url = new URL(smtpUrl);
  if (!LOOPBACK_HOSTNAME_PATTERN.test(url.hostname)) {
    // Nodemailer lets the URL's parameters override its options.
    url.searchParams.set('requireTLS', 'true');
    url.searchParams.delete('ignoreTLS');
    url.searchParams.delete('opportunisticTLS');
  }
  return createTransport({
    url: url.href,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
}
