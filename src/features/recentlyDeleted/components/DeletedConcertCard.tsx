import {useDatabase} from '@nozbe/watermelondb/react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {toConcertInput} from '@stublight/domain/concerts/concertInput';
import {getConcertTitle} from '@stublight/domain/concerts/resolvedConcert';
import {formatVenueLabel} from '@stublight/domain/concerts/venueLabels';
import {ArtistImage} from '../../../components/artwork/ArtistImage';
import {useShowToast} from '../../../components/feedback/ToastProvider';
import {AppText} from '../../../components/primitives/AppText';
import {Button} from '../../../components/primitives/Button';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
import {restoreConcert} from '../../../database/mutations/updateConcert';
import {selectDuplicateConcerts} from '../../../database/queries/concertQueries';
import {useFormatters} from '../../../i18n/useFormatters';
import type {DeletedConcert} from '../queries/selectDeletedConcertPage';

const MAX_WARNING_DAY_COUNT = 3;

export function DeletedConcertCard({
  concert,
  remainingDayCount,
}: DeletedConcert): ReactElement {
  const {t} = useTranslation('recentlyDeleted');
  const navigation = useAppNavigation();
  const {formatConcertDate} = useFormatters();
  const runMutation = useDatabaseMutation();
  const showToast = useShowToast();
  const database = useDatabase();
  const [duplicateSheet, openDuplicateSheet] = useSheet();
  const title = getConcertTitle(concert);
  const concertId = concert.id;

  function restoreWithToast(): void {
    runMutation(async () => {
      await restoreConcert(database, concertId, Date.now());
      showToast({
        message: t('restored'),
        action: {
          label: t('open'),
          onPress: () => navigation.navigate('ConcertDetail', {concertId}),
        },
      });
    });
  }

  async function restoreUnlessDuplicate(): Promise<void> {
    const duplicates = await selectDuplicateConcerts(
      database,
      toConcertInput(concert),
      Date.now(),
    );
    if (duplicates.length > 0) openDuplicateSheet();
    else restoreWithToast();
  }

  return (
    <>
      <ListCard>
        <ListRow
          title={title}
          subtitle={`${formatVenueLabel(concert)} · ${formatConcertDate(concert)}`}
          leading={
            <ArtistImage
              artist={{...concert.headliner, name: title}}
              size={56}
            />
          }
        />
        <View style={styles.footer}>
          <AppText
            variant="caption"
            color={
              remainingDayCount > MAX_WARNING_DAY_COUNT
                ? 'textSubtle'
                : 'warning'
            }
            style={styles.remainingDays}>
            {t('remainingDays', {count: remainingDayCount})}
          </AppText>
          <Button
            isCompact
            variant="tinted"
            icon="restore"
            label={t('restore')}
            aria-label={t('restoreConcert', {title})}
            onPress={restoreUnlessDuplicate}
          />
        </View>
      </ListCard>
      <ConfirmSheet
        {...duplicateSheet}
        title={t('duplicate.title')}
        message={t('duplicate.message')}
        confirmLabel={t('duplicate.confirm')}
        onConfirm={restoreWithToast}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
  },
  remainingDays: {flex: 1},
});
