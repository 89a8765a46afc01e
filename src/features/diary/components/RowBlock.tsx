import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {DiaryRow} from '../../../components/concerts/DiaryRow';
import {FestivalCard} from '../../../components/concerts/FestivalCard';
import {SkeletonBlock} from '../../../components/feedback/Skeleton';
import {getSelectionProps} from '../../bulkEdit/useConcertSelection';
import type {BlockProps} from './BlockProps';
import {EntryButton} from './EntryButton';

export function RowBlock({
  block,
  entries,
  selection,
}: BlockProps): ReactElement[] {
  if (entries === undefined) {
    return range(block.limit).map(index => (
      <View key={index} style={styles.skeletonRow}>
        <SkeletonBlock width={40} height={44} />
        <SkeletonBlock width="52%" height={14} />
      </View>
    ));
  }
  return entries.map(({concerts}, index) => {
    const [concert] = concerts;
    if (concert.festivalName === null)
      return (
        <DiaryRow
          key={index}
          concert={concert}
          {...getSelectionProps(selection, concert)}
        />
      );
    return (
      <EntryButton
        key={index}
        concerts={concerts}
        selection={selection}
        style={styles.festival}>
        <FestivalCard days={concerts} />
      </EntryButton>
    );
  });
}

const styles = StyleSheet.create({
  skeletonRow: {
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  festival: {marginVertical: 5},
});
