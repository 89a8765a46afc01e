import {z} from 'zod';
import {modelDisclosureSchema} from './assistant/assistantOptions';

/** The optional services that the server's operator has configured. */
export const capabilitiesSchema = z.object({
  music: z.boolean(),
  weather: z.boolean(),
  languageModel: z.boolean(),
  /** Absent without a language model. */
  modelDisclosure: modelDisclosureSchema.optional(),
  appleSignIn: z.boolean(),
  googleSignIn: z.boolean(),
  purchases: z.boolean(),
});

export type Capabilities = z.infer<typeof capabilitiesSchema>;
