import {compact, sumBy, uniq} from 'es-toolkit';
import {hasKnownDay} from '@stublight/domain/concerts/concertSchedule';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {selectConcerts} from '../../../database/queries/concertQueries';
import {selectSpending} from '../../../database/queries/rankingQueries';
import {HAS_PRICE_SQL, selectCitedIds} from '../queries/selectCitedIds';
import {
  formatConcertCount,
  formatConditions,
  formatNamedArtists,
  formatStars,
  joinSentences,
  t,
} from './answerFormatters';
import type {Answer, AnswerScope, Selection} from './AnswerScope';

function describeConcert(
  scope: AnswerScope,
  concert: ResolvedConcert,
): Record<'title' | 'venue' | 'date', string> {
  const {name, city} = concert.venue;
  return {
    title: formatNamedArtists(scope) || getConcertTitle(concert),
    venue: t('conditions.venue', {
      name: compact([name, !name.includes(city) && city]).join(', '),
    }),
    date: t(hasKnownDay(concert) ? 'conditions.day' : 'conditions.period', {
      date: `<b>${scope.formatters.formatConcertDate(concert, 'long')}</b>`,
    }),
  };
}

function formatGivenRating({rating}: ResolvedConcert): string | false {
  return (
    rating > 0 && t('answers.rating', {count: 1, stars: formatStars(rating)})
  );
}

function formatSelectedConcert(
  scope: AnswerScope,
  selection: Selection,
  concert: ResolvedConcert,
): string {
  const {query, names, concertCount} = scope;
  const artist = formatNamedArtists(scope);
  const otherConditions = formatConditions(scope, 'artist');
  const description = describeConcert(scope, concert);
  if (names.some(({name}) => name === concert.venue.name))
    description.venue = '';

  if (
    artist &&
    query.status === 'attended' &&
    (selection === 'first' || selection === 'last')
  ) {
    const isRepeat =
      selection === 'last' && otherConditions === '' && concertCount > 1;
    return joinSentences(
      t(`answers.${selection}Seen`, {...description, artist, otherConditions}),
      isRepeat && t('answers.nthTime', {count: concertCount, ordinal: true}),
    );
  }
  return t(`answers.single.${selection}`, {
    ...description,
    noun: t(`concerts.${query.status}`, {count: 1}),
    conditions: otherConditions,
  });
}

/** States the prices, or the shared rating, by which `concerts` were selected. */
function formatScores(
  {formatters}: AnswerScope,
  selection: Selection,
  concerts: ResolvedConcert[],
): string | false {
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
  return isShared && t('answers.rating', {count, stars: formatStars(rating)});
}

export function answerSelection(
  scope: AnswerScope,
  selection: Selection,
  concerts: ResolvedConcert[],
): Answer {
  const [concert, secondConcert] = concerts;
  const summary =
    concert && !secondConcert
      ? formatSelectedConcert(scope, selection, concert)
      : t(`answers.multiple.${selection}`, {
          concerts: formatConcertCount(scope, concerts.length),
          conditions: formatConditions(scope),
        });
  return {
    text: joinSentences(summary, formatScores(scope, selection, concerts)),
    citedConcertIds: concerts.map(({id}) => id),
  };
}

function formatCount(scope: AnswerScope): string {
  const {query, concertCount: count} = scope;
  const artist = formatNamedArtists(scope);
  const isAttended = query.status === 'attended';
  if (artist && isAttended)
    return t('answers.seenCount', {
      artist,
      count,
      otherConditions: formatConditions(scope, 'artist'),
    });
  return t(isAttended ? 'answers.attendedCount' : 'answers.count', {
    concerts: formatConcertCount(scope, count),
    conditions: formatConditions(scope),
  });
}

export async function answerConcerts(scope: AnswerScope): Promise<Answer> {
  const {database, filter, nowMs, query, concertCount} = scope;

  const [concert] =
    concertCount === 1 && query.intent !== 'count'
      ? await selectConcerts(database, {filter}, nowMs)
      : [];
  return {
    text: joinSentences(
      query.intent === 'exists' && t('answers.yes'),
      concert
        ? t(`answers.only.${query.status}`, describeConcert(scope, concert))
        : formatCount(scope),
      concert !== undefined && formatGivenRating(concert),
    ),
    citedConcertIds: await selectCitedIds(scope),
  };
}

export async function answerSpending(scope: AnswerScope): Promise<Answer> {
  const {database, filter, nowMs, formatters, concertCount} = scope;
  const totals = await selectSpending(database, filter, nowMs);
  const conditions = formatConditions(scope);
  const pricedCount = sumBy(totals, total => total.concertCount);
  if (pricedCount === 0) {
    return {
      text: t('answers.noPrices', {
        concerts: formatConcertCount(scope, concertCount),
        conditions,
      }),
      citedConcertIds: await selectCitedIds(scope),
    };
  }
  const amounts = totals
    .map(({totalMinorUnits, currency}) =>
      formatters.formatMoney(totalMinorUnits, currency),
    )
    .join(' + ');
  return {
    text: joinSentences(
      t('answers.spending', {
        amounts,
        concerts: formatConcertCount(scope, pricedCount),
        conditions,
      }),
      pricedCount < concertCount &&
        t('answers.unpriced', {count: concertCount - pricedCount}),
    ),
    citedConcertIds: await selectCitedIds(scope, [HAS_PRICE_SQL]),
  };
}
