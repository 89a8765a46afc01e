/** Returns plain parts at even indexes and emphasised parts at odd ones. */
export function splitEmphasis(answerText: string): string[] {
  return answerText.split(/<b>(.*?)<\/b>/);
}

export function removeEmphasis(answerText: string): string {
  return splitEmphasis(answerText).join('');
}
