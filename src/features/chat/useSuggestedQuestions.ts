import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import {selectSuggestionFacts} from './queries/selectSuggestionFacts';

/** Leaves out the questions about ratings and prices if the diary has none. */
export function useSuggestedQuestions(): string[] {
  const {t} = useTranslation('chat', {keyPrefix: 'suggestions'});
  const facts = useTimeDependentQuery(selectSuggestionFacts);
  return compact([
    facts?.latestArtistName && t('lastSeen', {artist: facts.latestArtistName}),
    t('mostSeen'),
    t('first'),
    t('count'),
    facts?.hasFiveStarConcert && t('bestRated'),
    facts?.hasPrices && t('spending'),
    t('repeats'),
    t('gap'),
  ]);
}
