import {minutesToMilliseconds} from 'date-fns';
import type {FastifyReply} from 'fastify';
import {renderTemplate} from '../http/renderTemplate';
import {createRandomToken} from '../secrets';
import {assertMusicConfigured} from './musicConfig';
import {isLinkStateValid, LINK_STATE_LIFETIME_MINUTES} from './musicLinks';
import {signDeveloperToken} from './signDeveloperToken';

/** Replaces the default headers that would stop MusicKit's sign-in popup. */
function buildHeaders(nonce: string): Record<string, string> {
  return {
    'content-security-policy': `script-src 'nonce-${nonce}' 'strict-dynamic'; object-src 'none'; base-uri 'none'; frame-ancestors 'none'`,
    'cross-origin-opener-policy': 'same-origin-allow-popups',
    'referrer-policy': 'strict-origin',
  };
}

export async function sendLinkPage(
  reply: FastifyReply,
  state: string,
): Promise<FastifyReply> {
  const {config, pool} = reply.server;
  assertMusicConfigured(config);
  reply.type('text/html; charset=utf-8').header('cache-control', 'no-store');
  if (!(await isLinkStateValid(pool, state)))
    return reply.status(410).send(renderTemplate('music/linkExpired', {}));

  const nonce = createRandomToken();
  const developerToken = await signDeveloperToken(
    config,
    minutesToMilliseconds(LINK_STATE_LIFETIME_MINUTES),
    {origin: [new URL(config.PUBLIC_URL).origin]},
  );
  return reply.headers(buildHeaders(nonce)).send(
    renderTemplate('music/link', {
      nonce,
      developerToken,
      scriptUrl: config.MUSIC_KIT_SCRIPT_URL,
    }),
  );
}
