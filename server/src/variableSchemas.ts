import {createPrivateKey} from 'node:crypto';
import {attempt, compact} from 'es-toolkit';
import {z} from 'zod';

/** Returns the schema of a comma-separated variable. An unset variable is an empty list. */
export function createListSchema(
  itemSchema: z.ZodType<string, string>,
): z.ZodType<string[], string | undefined> {
  return z
    .string()
    .transform(text => compact(text.split(/[\s,]+/)))
    .pipe(z.array(itemSchema))
    .default([]);
}

function isP256PrivateKey(pemText: string): boolean {
  const [, key] = attempt(() => createPrivateKey(pemText));
  return key?.asymmetricKeyDetails?.namedCurve === 'prime256v1';
}

/** The content of a `.p8` file from Apple. A line break can be written as `\n`. */
export const applePrivateKeySchema = z
  .string()
  .transform(pemText => pemText.replaceAll('\\n', '\n'))
  .refine(isP256PrivateKey, 'Must be the PEM text of a .p8 key');
