import {compact, uniq} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {parsePartialDate} from '@stublight/domain/concerts/concertSchedule';
import type {RowResult} from '@stublight/domain/csvImport/plan/planImport';
import type {
  InvalidRow,
  ParsedRow,
} from '@stublight/domain/csvImport/rows/parsedRow';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';
import {Icon, type IconName} from '../../../components/primitives/Icon';
import {IconButton} from '../../../components/primitives/IconButton';
import {Touchable} from '../../../components/primitives/Touchable';
import type {Formatters} from '../../../i18n/createFormatters';
import {useFormatters} from '../../../i18n/useFormatters';
import type {ColorName} from '../../../theme/colors';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';
import {formatRowMessages} from '../importMessages';

export interface RowAction {
  label: string;
  onPress: () => void;
}

function getRowTexts(
  row: ParsedRow,
  {formatConcertDate}: Formatters,
): InvalidRow['texts'] {
  if (row.input === null) return row.texts;
  const {date, venue, lineup, festivalName} = row.input;
  return {
    artist:
      uniq(lineup.map(entry => entry.artist.name)).join(' · ') ||
      (festivalName ?? ''),
    venue: uniq(compact([festivalName, venue.name, venue.city])).join(' · '),
    date: formatConcertDate(parsePartialDate(date)),
  };
}

function getOutcomeIcon({skipReason, warnings}: RowResult): {
  name: IconName;
  color: ColorName;
} {
  if (skipReason === 'free_limit')
    return {name: 'crown-outline', color: 'emphasis'};
  if (skipReason === 'duplicate')
    return {name: 'content-duplicate', color: 'textSubtle'};
  if (skipReason !== null)
    return {name: 'alert-circle-outline', color: 'warning'};
  return {
    name: warnings.length > 0 ? 'check-circle-outline' : 'check-circle',
    color: 'success',
  };
}

interface RowResultCardProps {
  result: RowResult;
  action?: RowAction;
  /** A boolean shows a checkbox. */
  isSelected?: boolean;
  onToggleSelection?: () => void;
}

export function RowResultCard({
  result,
  action,
  isSelected,
  onToggleSelection,
}: RowResultCardProps): ReactElement {
  const {t} = useTranslation('csvImport');
  const {rowNumber} = result.row;
  const texts = getRowTexts(result.row, useFormatters());
  const title = texts.artist || t('reasons.missing_artist');
  const subtitle = compact([texts.date, texts.venue]).join(' · ');
  const {problems, outcome} = formatRowMessages(result);
  const isInvalid = result.concert === null;

  return (
    <Card tone={isInvalid ? 'warning' : 'neutral'} style={styles.card}>
      {isSelected !== undefined && (
        <IconButton
          role="checkbox"
          aria-checked={isSelected}
          variant="plain"
          icon={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isSelected ? 'accentText' : 'textSubtle'}
          label={t('row.label', {rowNumber})}
          onPress={onToggleSelection}
          style={styles.checkbox}
        />
      )}
      <View
        accessible
        role="group"
        aria-label={compact([
          t('row.label', {rowNumber}),
          title,
          subtitle,
          outcome,
          ...problems,
        ]).join(', ')}
        style={styles.summary}>
        <AppText
          variant="monoSmall"
          color="textSubtle"
          style={styles.rowNumber}>
          {rowNumber}
        </AppText>
        <View style={styles.text}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSubtle" numberOfLines={3}>
              {subtitle}
            </AppText>
          ) : null}
          {outcome ? <AppText variant="caption">{outcome}</AppText> : null}
          {problems.length > 0 && (
            <AppText variant="caption" color="warning">
              {problems.join('\n')}
            </AppText>
          )}
        </View>
      </View>
      {action ? (
        <Touchable
          aria-label={t('row.action', {action: action.label, rowNumber})}
          onPress={action.onPress}
          style={styles.action}>
          <AppText variant="label" color={isInvalid ? 'warning' : 'accentText'}>
            {action.label}
          </AppText>
        </Touchable>
      ) : (
        <Icon {...getOutcomeIcon(result)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  checkbox: {marginLeft: -12, marginRight: -8},
  summary: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12},
  rowNumber: {minWidth: 16},
  text: {flex: 1, gap: 2},
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
