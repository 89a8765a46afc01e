import type {Database} from '@nozbe/watermelondb';
import type {HistoryQuery} from '@stublight/domain/assistant/historyQuery';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {ChatMessage} from '@stublight/domain/records/recordTypes';
import type {Formatters} from '../../../i18n/createFormatters';
import type {NameGroup} from '../queries/resolveNames';

/** `text` marks its key facts with `<b>` and `</b>`. */
export type Answer = Pick<ChatMessage, 'text' | 'citedConcertIds'>;

export type Selection = NonNullable<HistoryQuery['selection']>;

export interface AnswerContext {
  database: Database;
  formatters: Formatters;
  nowMs: number;
}

export interface ResolvedQuery extends AnswerContext {
  query: HistoryQuery;
  nameGroups: NameGroup[];
}

/** A query and the concerts that it matches. */
export interface AnswerScope extends ResolvedQuery {
  filter: ConcertFilter;
  /** At least 1. */
  concertCount: number;
}
