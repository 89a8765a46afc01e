import {compact} from 'es-toolkit';
import {hasKnownDay} from '@stublight/domain/concerts/concertSchedule';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {
  countConcerts,
  selectConcerts,
} from '../../../database/queries/concertQueries';
import {isPlainName} from '../queries/resolveNames';
import {selectCitedIds} from '../queries/selectCitedIds';
import {
  formatConcertCount,
  formatConditions,
  formatNamedArtists,
  formatOtherConditions,
  formatStars,
  joinSentences,
  t,
} from './answerFormatters';
import type {Answer, AnswerScope} from './AnswerScope';

/** Returns " Blur at Paradiso, Amsterdam on 4 May 2024", without the artist or the venue that a condition already names. */
export function describeConcert(
  scope: AnswerScope,
  concert: ResolvedConcert,
): Record<'title' | 'venue' | 'date', string> {
  const {name, city} = concert.venue;
  const namesVenue = scope.nameGroups.some(
    group => isPlainName(group) && group.names[0].name === name,
  );
  const dateStyle = scope.query.subject === 'weekdays' ? 'full' : 'long';
  return {
    title: formatNamedArtists(scope) ? '' : ` ${getConcertTitle(concert)}`,
    venue: namesVenue
      ? ''
      : t('conditions.venue', {
          name: compact([name, !name.includes(city) && city]).join(', '),
        }),
    date: t(hasKnownDay(concert) ? 'conditions.day' : 'conditions.period', {
      date: `<b>${scope.formatters.formatConcertDate(concert, dateStyle)}</b>`,
    }),
  };
}

export function formatCount(scope: AnswerScope): string {
  const {query, concertCount: count} = scope;
  const artist = formatNamedArtists(scope);
  if (artist && query.status === 'attended')
    return t('answers.seenCount', {
      artist,
      count,
      otherConditions: formatOtherConditions(scope),
    });
  return t(
    query.status === 'attended' ? 'answers.attendedCount' : 'answers.count',
    {
      concerts: formatConcertCount(scope, count),
      conditions: formatConditions(scope),
    },
  );
}

function formatOnlyConcert(
  scope: AnswerScope,
  concert: ResolvedConcert,
): string {
  const {status, rating} = concert;
  const artist = formatNamedArtists(scope);
  const description = describeConcert(scope, concert);
  const sentences =
    artist && formatOtherConditions(scope) === ''
      ? [t(`answers.only.${status}`, {...description, artist})]
      : [
          formatCount(scope),
          t(
            status === 'upcoming' ? 'answers.itIs' : 'answers.itWas',
            description,
          ),
        ];
  return joinSentences(
    ...sentences,
    rating > 0 && t('answers.rating', {count: 1, stars: formatStars(rating)}),
  );
}

async function formatConcerts(scope: AnswerScope): Promise<string> {
  const {database, filter, nowMs, query, concertCount} = scope;
  if (query.status === 'attendedOrUpcoming') {
    const count = await countConcerts(
      database,
      {...filter, statuses: ['upcoming']},
      nowMs,
    );
    return joinSentences(formatCount(scope), t('answers.stillToCome', {count}));
  }
  const [concert] =
    concertCount === 1 && query.intent !== 'count'
      ? await selectConcerts(database, {filter}, nowMs)
      : [];
  return concert ? formatOnlyConcert(scope, concert) : formatCount(scope);
}

export async function answerConcerts(scope: AnswerScope): Promise<Answer> {
  // Seeing The Bootleg Beatles is no "Yes" to "Have I seen the Beatles?".
  const isExact = scope.nameGroups.every(({names}) =>
    names.every(name => !name.isInexactArtist),
  );
  return {
    text: joinSentences(
      scope.query.intent === 'exists' && isExact && t('answers.yes'),
      await formatConcerts(scope),
    ),
    citedConcertIds: await selectCitedIds(scope),
  };
}

/** Answers that the concerts are there, but lack `missingText`, such as "ratings". */
export async function answerMissingData(
  scope: AnswerScope,
  missingText: string,
): Promise<Answer> {
  return {
    text: t('answers.missingData', {
      concerts: formatConcertCount(scope, scope.concertCount),
      conditions: formatConditions(scope),
      missingText,
    }),
    citedConcertIds: await selectCitedIds(scope),
  };
}
