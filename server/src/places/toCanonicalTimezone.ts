/** Returns one name for all aliases of a zone, such as Asia/Calcutta and Asia/Kolkata, or null for an unknown name. */
export function toCanonicalTimezone(timeZone: string): string | null {
  try {
    return new Intl.DateTimeFormat('en', {timeZone}).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}
