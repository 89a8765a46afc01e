import {z} from 'zod';
import {createTextSchema} from '@stublight/domain/text/storableText';
import type {AssistantConfig} from '../assistantConfig';
import {BIO_PROMPT} from './prompts';
import {requestCompletion} from './requestCompletion';

const MAX_BIO_LENGTH = 1_000;

const bioReplySchema = z.object({
  bio: createTextSchema(MAX_BIO_LENGTH).nullable(),
});

/** Resolves with null if the model does not know the artist. */
export async function generateBioText(
  config: AssistantConfig,
  artistName: string,
): Promise<string | null> {
  const {bio} = await requestCompletion(config, {
    schemaName: 'artist_bio',
    replySchema: bioReplySchema,
    systemPrompt: BIO_PROMPT,
    userContent: artistName,
  });
  return bio?.trim() || null;
}
