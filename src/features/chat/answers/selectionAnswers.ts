import {compact, uniq} from 'es-toolkit';
import type {HistoryQuery} from '@stublight/domain/assistant/historyQuery';
import {hasKnownDay} from '@stublight/domain/concerts/concertSchedule';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {countDaysBetween} from '@stublight/domain/time/localDates';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import {applySelection} from '../queries/applySelection';
import {selectSubjectItems} from '../queries/selectSubjectItems';
import {
  formatConcertCount,
  formatConditions,
  formatDayCount,
  formatNamedArtists,
  formatOtherConditions,
  formatStars,
  joinSentences,
  t,
} from './answerFormatters';
import type {Answer, AnswerScope, Selection} from './AnswerScope';
import {
  answerMissingData,
  describeConcert,
  formatCount,
} from './concertAnswers';
import {answerSpending} from './measureAnswers';
import {
  formatItemCount,
  formatItemNames,
  formatSubject,
} from './subjectAnswers';

/** The subjects that the description of one concert already names. */
export const DESCRIBED_SUBJECTS: HistoryQuery['subject'][] = [
  'venues',
  'cities',
  'years',
  'months',
  'weekdays',
];

function formatOrdinal(count: number): string {
  return t('answers.position', {count, ordinal: true});
}

function formatSelectedConcert(
  scope: AnswerScope,
  selection: Selection,
  concert: ResolvedConcert,
): string {
  const {query, concertCount} = scope;
  const artist = formatNamedArtists(scope);
  const description = describeConcert(scope, concert);
  const position = query.position ?? 1;
  const isFirstOrLast = selection === 'first' || selection === 'last';

  if (
    artist &&
    query.status === 'attended' &&
    isFirstOrLast &&
    position === 1
  ) {
    const otherConditions = formatOtherConditions(scope);
    const isRepeat =
      selection === 'last' && otherConditions === '' && concertCount > 1;
    return joinSentences(
      t(`answers.${selection}Seen`, {...description, artist, otherConditions}),
      isRepeat && t('answers.nthTime', {position: formatOrdinal(concertCount)}),
    );
  }
  const rank =
    position === 1
      ? t(`ranks.${selection}`)
      : t(selection === 'last' ? 'ranks.nthLast' : 'ranks.nth', {
          position: formatOrdinal(position),
        });
  const status =
    selection === 'next' && position === 1 ? 'attended' : query.status;
  return t(
    concert.status === 'upcoming'
      ? 'answers.selectedIs'
      : 'answers.selectedWas',
    {
      ...description,
      rank,
      noun: t(`concerts.${status}`, {count: 1}),
      conditions: formatConditions(scope),
    },
  );
}

/** States the prices, or the shared rating, by which `concerts` were selected. */
function formatScores(
  {formatters}: AnswerScope,
  selection: Selection,
  concerts: ResolvedConcert[],
): string {
  const count = concerts.length;
  if (selection === 'mostExpensive' || selection === 'cheapest') {
    const prices = concerts.map(
      ({priceMinorUnits, currency}) =>
        currency && formatters.formatMoney(priceMinorUnits ?? 0, currency),
    );
    return t('answers.prices', {
      count,
      prices: uniq(compact(prices)).join(', '),
    });
  }
  const [rating = 0, otherRating] = uniq(
    concerts.map(concert => concert.rating),
  );
  const isShared = selection.endsWith('Rated') && otherRating === undefined;
  return isShared
    ? t('answers.rating', {count, stars: formatStars(rating)})
    : '';
}

function formatDaysAway(scope: AnswerScope, concert: ResolvedConcert): string {
  if (!hasKnownDay(concert)) return t('answers.daysAway.unknown');
  const dayCount = countDaysBetween(
    getDeviceLocalDate(scope.nowMs),
    concert.localDate,
  );
  if (dayCount === 0) return t('answers.daysAway.today');
  return t(dayCount > 0 ? 'answers.daysAway.future' : 'answers.daysAway.past', {
    days: formatDayCount(scope, Math.abs(dayCount)),
  });
}

/** Answers the rest of the question. `scope` holds only the selected `concerts`. */
async function formatDetails(
  scope: AnswerScope,
  concerts: ResolvedConcert[],
): Promise<string> {
  const {intent, subject, subjectRole} = scope.query;
  const count = concerts.length;
  if (intent === 'daysAway' && concerts[0])
    return formatDaysAway(scope, concerts[0]);
  if (intent === 'spending') {
    return concerts.some(({priceMinorUnits}) => priceMinorUnits !== null)
      ? (await answerSpending(scope, 'selectedSpending')).text
      : t('answers.selectedLack', {count, missingText: t('missing.prices')});
  }
  const isDescribed =
    DESCRIBED_SUBJECTS.includes(subject) ||
    (subject === 'artists' &&
      subjectRole === null &&
      concerts[0]?.lineup.length === 1) ||
    (subject === 'festivals' && formatNamedArtists(scope) === '');
  if (
    subject === 'concerts' ||
    (isDescribed && count === 1 && intent !== 'count')
  )
    return '';
  const items = await selectSubjectItems(scope, subject);
  return items.length === 0
    ? t('answers.selectedLack', {
        count,
        missingText: formatSubject(scope, subject, 0),
      })
    : t('answers.selectedItems', {
        count,
        items: formatItemCount(scope, subject, items.length),
        names: formatItemNames(items),
      });
}

export async function answerSelection(
  scope: AnswerScope,
  selection: Selection,
): Promise<Answer> {
  const concerts = await applySelection(scope, selection);
  const [concert, secondConcert] = concerts;
  if (concert === undefined) {
    const {position} = scope.query;
    if (position === null)
      return answerMissingData(
        scope,
        t(selection.endsWith('Rated') ? 'missing.ratings' : 'missing.prices'),
      );
    const text = joinSentences(
      t('answers.noPosition', {position: formatOrdinal(position)}),
      formatCount(scope),
    );
    return {text, citedConcertIds: []};
  }

  const ids = concerts.map(({id}) => id);
  const summary = secondConcert
    ? t(`answers.multiple.${selection}`, {
        concerts: formatConcertCount(scope, ids.length),
        conditions: formatConditions(scope),
      })
    : formatSelectedConcert(scope, selection, concert);
  const scores = formatScores(scope, selection, concerts);
  const statesPrices =
    scope.query.intent === 'spending' &&
    scores !== '' &&
    !selection.endsWith('Rated');
  const details =
    !statesPrices &&
    (await formatDetails(
      {...scope, filter: {ids}, concertCount: ids.length},
      concerts,
    ));
  return {text: joinSentences(summary, scores, details), citedConcertIds: ids};
}
