import {useTranslation} from 'react-i18next';
import {selectConcerts} from '../../database/queries/concertQueries';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';

const GENERAL_SUGGESTIONS = [
  'mostSeen',
  'first',
  'count',
  'bestRated',
  'spending',
  'repeats',
  'gap',
] as const;

export function useSuggestedQuestions(): string[] {
  const {t} = useTranslation('chat');
  const latestConcerts = useTimeDependentQuery(selectConcerts, {
    filter: {statuses: ['attended']},
    limit: 1,
  });
  return [
    ...(latestConcerts ?? []).map(({headliner}) =>
      t('suggestions.lastSeen', {artist: headliner.name}),
    ),
    ...GENERAL_SUGGESTIONS.map(key => t(`suggestions.${key}`)),
  ];
}
