import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../../../components/feedback/ToastProvider';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import type {SheetState} from '../../../components/sheets/Sheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
import {
  deleteConcert,
  restoreConcert,
} from '../../../database/mutations/updateConcert';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {PURGE_AFTER_DAYS} from '@stublight/domain/limits';

export function ConcertMenu({
  concert,
  ...menuSheet
}: SheetState & {concert: ResolvedConcert}): ReactElement {
  const {t} = useTranslation(['concertDetail', 'common']);
  const navigation = useAppNavigation();
  const runMutation = useDatabaseMutation();
  const showToast = useShowToast();
  const [deleteSheet, openDeleteSheet] = useSheet();
  const {headliner, venue} = concert;

  async function deleteWithUndo(): Promise<void> {
    navigation.goBack();
    const isDeleted = await runMutation((database, nowMs) =>
      deleteConcert(database, concert.id, nowMs),
    );
    if (!isDeleted) return;
    showToast({
      message: t('deleted'),
      action: {
        label: t('common:undo'),
        onPress: () =>
          runMutation((database, nowMs) =>
            restoreConcert(database, concert.id, nowMs),
          ),
      },
    });
  }

  return (
    <>
      <ActionSheet
        {...menuSheet}
        title={getConcertTitle(concert)}
        actions={[
          {
            icon: 'account-music-outline',
            title: t('openArtist'),
            subtitle: headliner.name,
            onPress: () => navigation.push('Artist', {artistId: headliner.id}),
          },
          {
            icon: 'map-marker-outline',
            title: t('openVenue'),
            subtitle: venue.name,
            onPress: () => navigation.push('Venue', {venueId: venue.id}),
          },
          {
            icon: 'trash-can-outline',
            tone: 'error',
            title: t('delete'),
            onPress: openDeleteSheet,
          },
        ]}
      />
      <ConfirmSheet
        {...deleteSheet}
        isDestructive
        title={t('deleteTitle')}
        message={t('deleteMessage', {count: PURGE_AFTER_DAYS})}
        confirmLabel={t('common:delete')}
        onConfirm={deleteWithUndo}
      />
    </>
  );
}
