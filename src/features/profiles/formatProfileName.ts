import {compact} from 'es-toolkit';
import type {Profile} from '../../database/queries/profileQueries';

/** Adds a venue's city, which tells two venues of one name apart. */
export function formatProfileName({name, city}: Profile): string {
  return compact([name, city]).join(', ');
}
