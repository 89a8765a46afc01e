import {utf8fromString} from '@exodus/bytes/utf8.js';
import {parse, v4, v5} from 'uuid';

const ID_NAMESPACE = parse('6f1d5c0e-8f4b-4c55-9a43-2b7e0d9c51a7');

export function createRandomId(): string {
  return v4();
}

/** Returns the same id on every device for the same `keyParts`. */
export function deriveId(...keyParts: string[]): string {
  // uuid's own text encoding loops in JavaScript, which is slow without a JIT.
  return v5(utf8fromString(JSON.stringify(keyParts)), ID_NAMESPACE);
}

/** Returns `id`, or the first id of a chain derived from it that is not in `unusableIds`. */
export function deriveUsableId(
  chainName: string,
  id: string,
  unusableIds: ReadonlySet<string>,
): string {
  return unusableIds.has(id)
    ? deriveUsableId(chainName, deriveId(chainName, id), unusableIds)
    : id;
}
