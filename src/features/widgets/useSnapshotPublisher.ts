import {useDatabase} from '@nozbe/watermelondb/react';
import type {TableName} from '@stublight/domain/records/recordTypes';
import {EMPTY_SNAPSHOT} from '@stublight/domain/widgets/diarySnapshot';
import {useFormatters} from '../../i18n/useFormatters';
import {usePlatform} from '../../platform/PlatformContext';
import {useAccount} from '../../store/hooks';
import {useSessionTask} from '../../sync/useSessionTask';
import {selectDiarySnapshot} from './queries/selectDiarySnapshot';

const SOURCE_TABLES: TableName[] = [
  'concerts',
  'concert_artists',
  'artists',
  'venues',
];

/** Keeps the widgets, the watch and the voice assistant current, and empties them on sign-out. */
export function useSnapshotPublisher(): void {
  const database = useDatabase();
  const formatters = useFormatters();
  const {snapshotPublisher} = usePlatform();
  const isSignedIn = useAccount() !== null;

  async function publishCurrentSnapshot(): Promise<void> {
    const snapshot = isSignedIn
      ? await selectDiarySnapshot(database, formatters, Date.now())
      : EMPTY_SNAPSHOT;
    await snapshotPublisher.publishSnapshot(snapshot);
  }

  useSessionTask(publishCurrentSnapshot, {tables: SOURCE_TABLES});
}
