import {useDatabase} from '@nozbe/watermelondb/react';
import {useState, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import type {View} from 'react-native';
import {useStore} from 'react-redux';
import {CodedError} from '@stublight/domain/CodedError';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {formatVenueLabel} from '@stublight/domain/concerts/venueLabels';
import {hasUnsyncedTicket} from '../../database/queries/unsyncedQueries';
import {useErrorReporter} from '../../errors/ErrorReporterContext';
import {useFormatters} from '../../i18n/useFormatters';
import {usePlatform} from '../../platform/PlatformContext';
import type {RootState} from '../../store/storeTypes';
import {useSyncNow} from '../../sync/RecordSyncProvider';
import {useCreateShareLinkMutation} from './sharingApi';

type ShareMode = 'linkAndImage' | 'imageOnly';

interface SharingState {
  activeMode?: ShareMode;
  error?: unknown;
}

export function useTicketSharing(
  concert: ResolvedConcert,
  ticketRef: RefObject<View | null>,
): [(mode: ShareMode) => Promise<void>, SharingState] {
  const {t} = useTranslation('sharing');
  const reportUnexpectedError = useErrorReporter();
  const {formatConcertDate} = useFormatters();
  const {shareSheet, viewCapture} = usePlatform();
  const store = useStore<RootState>();
  const database = useDatabase();
  const syncNow = useSyncNow();
  const [createShareLink] = useCreateShareLinkMutation();
  const [state, setState] = useState<SharingState>({});
  const title = getConcertTitle(concert);

  /** The first sync pushes the concert and its playlist, and the second pulls `shareToken`. */
  async function createLinkMessage(): Promise<string> {
    await syncNow();
    const {errorCode, rejections} = store.getState().sync;
    const hasSyncFailed = errorCode !== null || rejections.length > 0;
    if (hasSyncFailed && (await hasUnsyncedTicket(database, concert)))
      throw new CodedError(
        'unsynced_changes',
        `concertId ${concert.id} has queued changes`,
      );
    const {url} = await createShareLink(concert.id).unwrap();
    syncNow();
    return t('message', {
      title,
      url,
      venueName: formatVenueLabel(concert),
      date: formatConcertDate(concert),
    });
  }

  async function shareTicket(mode: ShareMode): Promise<void> {
    if (state.activeMode !== undefined) return;
    setState({activeMode: mode});
    try {
      const message =
        mode === 'linkAndImage' ? await createLinkMessage() : undefined;
      // The user has left the screen.
      if (ticketRef.current === null) return;
      const uri = await viewCapture.captureView(ticketRef.current);
      await shareSheet.shareContent({
        message,
        file: {uri, mime: 'image/png', fileName: t('imageFileName', {title})},
      });
      setState({});
    } catch (error) {
      reportUnexpectedError(error);
      setState({error});
    }
  }

  return [shareTicket, state];
}
