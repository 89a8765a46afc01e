import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ArtworkPalette} from '@stublight/domain/artwork/palettes';
import {PaletteSurface} from '../../../../components/artwork/PaletteSurface';
import {useAnnouncement} from '../../../../components/feedback/useAnnouncement';
import {useIsNarrowLayout} from '../../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../../components/primitives/AppText';
import {Icon} from '../../../../components/primitives/Icon';
import {IconButton} from '../../../../components/primitives/IconButton';
import {useAppNavigation} from '../../../../components/useAppNavigation';
import {createThemedStyles} from '../../../../theme/createThemedStyles';
import {RADII, SCREEN_GUTTER} from '../../../../theme/metrics';
import type {YearReview} from '../../queries/selectYearReview';

interface StoryHeaderProps {
  review: YearReview;
  palette: ArtworkPalette;
  pageIndex: number;
  pageCount: number;
  onTurnPage: (offset: number) => void;
}

export function StoryHeader({
  review,
  palette,
  pageIndex,
  pageCount,
  onTurnPage,
}: StoryHeaderProps): ReactElement {
  const {t} = useTranslation(['stats', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const position = t('review.position', {pageNumber: pageIndex + 1, pageCount});
  useAnnouncement(position);

  return (
    <View style={styles.header}>
      <View accessible role="img" aria-label={position} style={styles.progress}>
        {range(pageCount).map(index => (
          <View
            key={index}
            style={[styles.segment, index > pageIndex && styles.unread]}
          />
        ))}
      </View>
      <View style={styles.row}>
        <Icon name="ticket-confirmation" />
        <AppText variant="overline" numberOfLines={1} style={styles.overline}>
          {isNarrow
            ? review.year
            : t('review.overline', {
                year: review.year,
                count: review.concertCount,
              })}
        </AppText>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t('review.previousPage')}
          disabled={pageIndex === 0}
          onPress={() => onTurnPage(-1)}
        />
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('review.nextPage')}
          disabled={pageIndex === pageCount - 1}
          onPress={() => onTurnPage(1)}
        />
        <PaletteSurface palette={palette} fill="dark" style={styles.close}>
          <IconButton
            variant="plain"
            icon="close"
            label={t('common:close')}
            onPress={navigation.goBack}
          />
        </PaletteSurface>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {gap: 10, paddingHorizontal: SCREEN_GUTTER, paddingTop: 8},
  progress: {flexDirection: 'row', gap: 4},
  segment: {flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.text},
  unread: {opacity: 0.22},
  row: {flexDirection: 'row', alignItems: 'center'},
  overline: {flex: 1, marginLeft: 8},
  close: {borderRadius: RADII.round},
}));
