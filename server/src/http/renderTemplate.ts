import {Eta} from 'eta';
import {TEMPLATES_DIRECTORY} from '../paths';

const templates = new Eta({views: TEMPLATES_DIRECTORY, cache: true});

/** Renders `server/templates/<name>.eta`, in which `<%= %>` escapes HTML. */
export function renderTemplate(name: string, values: object): string {
  return templates.render(name, values);
}
