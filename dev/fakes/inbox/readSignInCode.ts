import type {InboxMessage} from './startFakeInbox';

/** Returns the code in the newest message to `email`. */
export async function readSignInCode(
  inboxUrl: string,
  email: string,
): Promise<string> {
  const response = await fetch(
    `${inboxUrl}/messages?recipient=${encodeURIComponent(email)}`,
  );
  const messages = (await response.json()) as InboxMessage[];
  const code = messages.at(-1)?.subject.match(/\d{6}/)?.[0];
  if (code === undefined)
    throw new Error(`The inbox holds no sign-in code for email ${email}`);
  return code;
}
