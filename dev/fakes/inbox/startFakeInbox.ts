import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {escape} from 'es-toolkit';
import Fastify from 'fastify';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import type {FakeService} from '../FakeService';

export interface InboxMessage {
  recipient: string;
  subject: string;
  html: string;
}

function renderInboxPage(messages: InboxMessage[]): string {
  const items = messages.map(
    ({recipient, subject}, index) =>
      `<li><a href="/messages/${index}">${escape(subject)}</a> to ${escape(recipient)}</li>`,
  );
  return `<!doctype html><html lang="en"><title>Stublight dev inbox</title>
    <meta http-equiv="refresh" content="3"><meta name="color-scheme" content="dark light">
    <body style="font: 18px/2 system-ui; margin: 3rem"><h1>Dev inbox</h1>
    <ul>${items.reverse().join('') || '<li>No mail yet.</li>'}</ul>`;
}

/** Starts an SMTP server, and a page that lists what it has received. */
export async function startFakeInbox(
  httpPort: number,
  onMessage?: (message: InboxMessage) => void,
): Promise<FakeService> {
  const messages: InboxMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback): void {
      simpleParser(stream).then(mail => {
        const message = {
          recipient: session.envelope.rcptTo[0]?.address ?? '',
          subject: mail.subject ?? '',
          html: mail.html || mail.textAsHtml || '',
        };
        messages.push(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const {port: smtpPort} = smtpServer.server.address() as AddressInfo;

  const httpServer = Fastify({forceCloseConnections: true});
  httpServer.get('/', (_, reply) =>
    reply.type('text/html; charset=utf-8').send(renderInboxPage(messages)),
  );
  httpServer.get<{Querystring: {recipient: string}}>('/messages', request =>
    messages.filter(message => message.recipient === request.query.recipient),
  );
  httpServer.get<{Params: {index: number}}>(
    '/messages/:index',
    (request, reply) =>
      reply
        .type('text/html; charset=utf-8')
        .send(messages[request.params.index]?.html),
  );

  return {
    url: await httpServer.listen({host: '127.0.0.1', port: httpPort}),
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
      MAIL_FROM: 'Stublight <hello@stublight.test>',
    },
    async close(): Promise<void> {
      await httpServer.close();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}
