import {createPrivateKey} from 'node:crypto';
import {SignJWT} from 'jose';
import type {CompleteMusicConfig} from './musicConfig';

/** `origin` restricts a token that a browser receives to the listed origins. */
export function signDeveloperToken(
  config: CompleteMusicConfig,
  lifetimeMs: number,
  claims: {origin?: string[]} = {},
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({alg: 'ES256', kid: config.MUSIC_KEY_ID})
    .setIssuer(config.MUSIC_TEAM_ID)
    .setIssuedAt()
    .setExpirationTime(new Date(Date.now() + lifetimeMs))
    .sign(createPrivateKey(config.MUSIC_PRIVATE_KEY));
}
