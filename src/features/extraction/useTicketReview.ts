import {useState} from 'react';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import {selectAttachedConcerts} from './queries/selectAttachedConcerts';
import type {Ticket} from './useTicketQueue';

/** In the order of the review screen. */
export const REVIEW_GROUPS = [
  'undecided',
  'matched',
  'queued',
  'saved',
  'skipped',
] as const;

export type ReviewGroup = (typeof REVIEW_GROUPS)[number];

export interface Decision {
  group: ReviewGroup;
  /** For an undecided ticket, a suggestion. */
  concert?: ResolvedConcert;
}

export type ReviewedTicket = Ticket & Decision;

function getDefaultDecision({status, match}: Ticket): Decision {
  if (status === 'queued') return {group: 'queued'};
  return {
    group: match?.isConfident ? 'matched' : 'undecided',
    concert: match?.concert,
  };
}

/** Returns where each ticket stands, and the function that records the user's choice for one. */
export function useTicketReview(
  tickets: Ticket[],
): [
  ReviewedTicket[],
  (ticket: Ticket, decision: Decision | undefined) => void,
] {
  const [decisionsByUri, setDecisionsByUri] = useState<
    Partial<Record<string, Decision>>
  >({});
  const attachedConcerts = useTimeDependentQuery(
    selectAttachedConcerts,
    tickets.flatMap(({draft}) => draft.ticketFiles ?? []),
  );

  function getDecision(ticket: Ticket): Decision {
    const concert =
      attachedConcerts?.[ticket.draft.ticketFiles?.at(-1)?.uri ?? ''];
    if (concert) return {group: 'saved', concert};
    return decisionsByUri[ticket.file.uri] ?? getDefaultDecision(ticket);
  }

  return [
    tickets.map(ticket => ({...ticket, ...getDecision(ticket)})),
    ({file}, decision) =>
      setDecisionsByUri(previous => ({...previous, [file.uri]: decision})),
  ];
}
