import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ArtworkPalette} from '@stublight/domain/artwork/palettes';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {useFormatters} from '../../i18n/useFormatters';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {FONTS} from '../../theme/typography';
import {useHasLargeText} from '../layout/useHasLargeText';
import {AppText} from '../primitives/AppText';
import {Icon} from '../primitives/Icon';
import {RadioIcon} from '../primitives/RadioIcon';
import {Touchable} from '../primitives/Touchable';
import {useAppNavigation} from '../useAppNavigation';
import {DateBlock} from './DateBlock';
import {StarRow} from './RatingStars';

export interface RowSelectionProps {
  /** Undefined while the list has no selection. */
  isSelected?: boolean;
  /** Replaces opening the concert. */
  onPress?: (concert: ResolvedConcert) => void;
  onLongPress?: (concert: ResolvedConcert) => void;
}

interface DatedRowProps extends RowSelectionProps {
  concert: ResolvedConcert;
  palette: ArtworkPalette;
  title: string;
  /** Follows the title on its line. */
  titleSuffix: string;
  caption: string;
  /** Replaces the rating or the status. */
  warning?: string;
  /** A third line. */
  detail?: string;
}

/** A compact row beside a date block. */
export function DatedRow({
  concert,
  palette,
  title,
  titleSuffix,
  caption,
  warning,
  detail,
  isSelected,
  onPress,
  onLongPress,
}: DatedRowProps): ReactElement {
  const {t} = useTranslation(['common', 'diary']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {formatConcertDate} = useFormatters();
  const hasLargeText = useHasLargeText();
  const lineCount = hasLargeText ? 2 : 1;
  const {id: concertId, status, rating, favourite} = concert;
  const statusText =
    warning ?? (status !== 'attended' && t(`status.${status}`));
  const hasStars = !statusText && rating > 0;
  const label = compact([
    title,
    titleSuffix,
    caption,
    formatConcertDate(concert),
    statusText,
    hasStars && t('stars', {count: rating}),
    favourite && t('favourite'),
    detail,
  ]).join(', ');

  return (
    <Touchable
      aria-label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityActions={
        onLongPress && [{name: 'longpress', label: t('diary:select')}]
      }
      onAccessibilityAction={() => onLongPress?.(concert)}
      onPress={() =>
        onPress
          ? onPress(concert)
          : navigation.push('ConcertDetail', {concertId})
      }
      onLongPress={onLongPress && (() => onLongPress(concert))}
      style={styles.row}>
      <DateBlock date={concert} palette={palette} />
      <View style={styles.body}>
        <AppText
          variant="caption"
          color="textSubtle"
          numberOfLines={lineCount}
          style={styles.titleLine}>
          <AppText variant="cardTitle">{title}</AppText>
          {titleSuffix && `  ${titleSuffix}`}
        </AppText>
        <View style={styles.line}>
          <AppText
            variant="caption"
            color="textSubtle"
            numberOfLines={lineCount}
            style={hasLargeText ? styles.fullLine : styles.caption}>
            {caption}
          </AppText>
          {favourite && <Icon name="heart" size={12} color="warning" />}
          {hasStars && <StarRow filledCount={rating} size={12} />}
          {statusText ? (
            <AppText
              variant="caption"
              color={status === 'upcoming' ? 'accentText' : 'warning'}>
              {statusText}
            </AppText>
          ) : null}
        </View>
        {detail ? (
          <AppText
            variant="caption"
            color="accentText"
            numberOfLines={lineCount}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {isSelected !== undefined && <RadioIcon isSelected={isSelected} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  body: {
    flex: 1,
    minHeight: 56,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 7,
    borderBottomWidth: 0.5,
    borderColor: colors.outline,
  },
  titleLine: {fontFamily: FONTS.regular, lineHeight: 20},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  fullLine: {width: '100%'},
  caption: {flex: 1},
}));
