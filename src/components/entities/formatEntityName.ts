import {compact} from 'es-toolkit';
import type {Entity} from '../../database/queries/entityQueries';

/** Adds a venue's city, which tells two venues of one name apart. */
export function formatEntityName({name, city}: Entity): string {
  return compact([name, city]).join(', ');
}
