import type {ConcertStatus} from '@stublight/domain/records/recordTypes';
import {buildQueryFilter} from '../queries/buildQueryFilter';
import {
  countUnlocatedConcerts,
  isLocationKind,
  type LocationKind,
} from '../queries/unlocatedConcerts';
import {t} from './answerFormatters';
import type {ResolvedQuery} from './AnswerScope';

function findLocationKind({
  query,
  nameGroups,
}: ResolvedQuery): LocationKind | undefined {
  if (query.selection === null && query.subject === 'countries')
    return 'country';
  if (query.selection === null && query.subject === 'cities') return 'city';
  return nameGroups.map(({names}) => names[0].kind).find(isLocationKind);
}

/** Says how many concerts an answer about places had to leave out. Returns an empty string if it left out none. */
export async function formatUnlocatedNote(
  resolvedQuery: ResolvedQuery,
  statuses: ConcertStatus[],
): Promise<string> {
  const kind = findLocationKind(resolvedQuery);
  if (kind === undefined) return '';
  const filter = await buildQueryFilter({
    ...resolvedQuery,
    nameGroups: resolvedQuery.nameGroups.filter(
      ({names}) => names[0].kind !== kind,
    ),
  });
  const count = await countUnlocatedConcerts(
    {...resolvedQuery, filter: {...filter, statuses}},
    kind,
  );
  return count === 0
    ? ''
    : t('answers.unlocated', {count, kind: t(`locations.${kind}`)});
}
