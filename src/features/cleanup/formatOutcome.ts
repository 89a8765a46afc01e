import {i18n} from '../../i18n/i18n';
import type {Suggestion} from './suggestionKinds';

const t = i18n.getFixedT(null, 'cleanup', 'outcome');

function joinNames(items: {name: string}[]): string {
  return items.map(item => item.name).join(', ');
}

/** Says what accepting `suggestion` did. */
export function formatOutcome(suggestion: Suggestion): string {
  switch (suggestion.kind) {
    case 'duplicate':
      return t('duplicate', {name: suggestion.kept.headliner.name});
    case 'merge':
      return t('merge', {
        sources: joinNames(suggestion.sources),
        name: suggestion.target.name,
      });
    case 'split':
      return t('split', {names: joinNames(suggestion.billing.artists)});
    case 'festival':
      return t('festival', {name: suggestion.festivalName});
    case 'location':
      return t('location', {name: suggestion.venue.name});
  }
}
