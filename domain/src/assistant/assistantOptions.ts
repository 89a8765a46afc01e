import {attempt} from 'es-toolkit';
import {z} from 'zod';

export const ASSISTANT_TASKS = [
  'descriptions',
  'scans',
  'questions',
  'bios',
] as const;

function isLocale(tag: string): boolean {
  const [error] = attempt(() => new Intl.DateTimeFormat(tag));
  return error === null;
}

/** What the user agrees to: who runs the language model, and which tasks go to it. */
export const modelDisclosureSchema = z.object({
  providerName: z.string(),
  tasks: z.array(z.enum(ASSISTANT_TASKS)),
});

export const assistantOptionsSchema = z.object({
  /** The device's BCP 47 tag, which orders a numeric date. Without it the day is first. */
  locale: z.string().max(100).refine(isLocale).optional(),
  /** The user has agreed to the `ModelDisclosure`. Otherwise the built-in provider answers. */
  hasModelConsent: z.boolean().optional(),
});

export type AssistantTask = (typeof ASSISTANT_TASKS)[number];
export type ModelDisclosure = z.infer<typeof modelDisclosureSchema>;
