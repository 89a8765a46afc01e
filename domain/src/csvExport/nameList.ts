import {compact} from 'es-toolkit';

/** Joins names with "; ". A semicolon inside a name is doubled. */
export function formatNameList(names: string[]): string {
  return names.map(name => name.replaceAll(';', ';;')).join('; ');
}

export function parseNameList(text: string): string[] {
  const names = text.match(/(?:[^;]+|;;)+/g) ?? [];
  return compact(names.map(name => name.replaceAll(';;', ';').trim()));
}
