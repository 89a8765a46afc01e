import {omitBy} from 'es-toolkit';
import {useEffect, useEffectEvent, useState} from 'react';
import {useErrorReporter} from '../../errors/ErrorReporterContext';
import {getErrorCode} from '../../errors/getErrorCode';
import type {TicketFile} from '../../routes';
import {useAppDispatch} from '../../store/hooks';
import {scanTicket, type TicketScan} from './scanTicket';
import {isAttachable} from './ticketFiles';
import {
  useExtractionQuota,
  type ExtractionAvailability,
} from './useExtractionQuota';

export interface Ticket extends TicketScan {
  file: TicketFile;
  /** A ticket is `blocked` while the device is offline or the free extractions are used. */
  status: 'queued' | 'blocked' | 'read' | 'failed';
  error?: unknown;
}

interface TicketQueue extends ExtractionAvailability {
  tickets: Ticket[];
  retryFailedTickets(): void;
}

function buildUnreadTicket(file: TicketFile, status: Ticket['status']): Ticket {
  const source = status === 'failed' ? 'failedExtraction' : undefined;
  const ticketFiles = isAttachable(file) ? [file] : [];
  return {file, status, draft: {values: {}, source, ticketFiles}};
}

/** Reads `files` one at a time. Unmounting aborts the request, which stops the server's work. */
export function useTicketQueue(
  files: TicketFile[],
  onSettled?: (ticket: Ticket) => void,
): TicketQueue {
  const dispatch = useAppDispatch();
  const reportUnexpectedError = useErrorReporter();
  const {remainingCount, isAvailable, isQuotaLoading, refetchQuota} =
    useExtractionQuota();
  const [ticketsByUri, setTicketsByUri] = useState<
    Partial<Record<string, Ticket>>
  >({});
  const nextFile = files.find(file => !ticketsByUri[file.uri]);

  const settleTicket = useEffectEvent(async (ticket: Ticket) => {
    // The server counts a running extraction as used, so the next one starts after this.
    const {data: quota} = await refetchQuota();
    const isBlocked =
      quota?.remainingCount === 0 &&
      getErrorCode(ticket.error) === 'extraction_quota_exceeded';
    if (isBlocked) return;
    if (ticket.status === 'failed') reportUnexpectedError(ticket.error);
    setTicketsByUri(previous => ({...previous, [ticket.file.uri]: ticket}));
    onSettled?.(ticket);
  });

  const canRead = isAvailable && !isQuotaLoading;
  useEffect(() => {
    if (nextFile === undefined || !canRead) return;
    const controller = new AbortController();
    dispatch(scanTicket(nextFile, controller.signal))
      .then(
        (scan): Ticket => ({file: nextFile, status: 'read', ...scan}),
        (error: unknown): Ticket => ({
          ...buildUnreadTicket(nextFile, 'failed'),
          error,
        }),
      )
      .then(ticket => {
        if (!controller.signal.aborted) settleTicket(ticket);
      });
    return () => controller.abort();
  }, [canRead, dispatch, nextFile]);

  return {
    remainingCount,
    isAvailable,
    tickets: files.map(
      file =>
        ticketsByUri[file.uri] ??
        buildUnreadTicket(file, isAvailable ? 'queued' : 'blocked'),
    ),
    retryFailedTickets: () =>
      setTicketsByUri(previous =>
        omitBy(previous, ticket => ticket?.status === 'failed'),
      ),
  };
}
