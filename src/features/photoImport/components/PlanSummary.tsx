import {sumBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {StepTitle} from '../../../components/layout/StepTitle';
import {AppText} from '../../../components/primitives/AppText';
import {useTheme} from '../../../theme/ThemeContext';
import type {PickedPhoto} from '../../attachments/readPhoto';
import {listCaptureNights, type PhotoImportPlan} from '../planPhotoImport';

interface PlanSummaryProps {
  plan: PhotoImportPlan;
  photos: PickedPhoto[];
}

export function PlanSummary({plan, photos}: PlanSummaryProps): ReactElement {
  const {t} = useTranslation(['photoImport', 'diary']);
  const {colors} = useTheme();
  const allGroups = [
    {
      name: 'matched',
      color: colors.success,
      count: sumBy(plan.matches, match => match.photos.length),
    },
    {
      name: 'unmatched',
      color: colors.emphasisFill,
      count: sumBy(plan.unmatchedNights, night => night.photos.length),
    },
    {name: 'duplicates', color: colors.accent, count: plan.duplicateCount},
    {name: 'undated', color: colors.textSubtle, count: plan.undatedCount},
  ] as const;
  const groups = allGroups.filter(({count}) => count > 0);
  return (
    <View style={styles.summary}>
      <StepTitle
        title={t('summary', {
          photos: t('diary:photoCount', {count: photos.length}),
          count: listCaptureNights(photos).length,
        })}
      />
      <View style={styles.bar}>
        {groups.map(({name, color, count}) => (
          <View
            key={name}
            style={[styles.segment, {flexGrow: count, backgroundColor: color}]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {groups.map(({name, color, count}) => (
          <View key={name} style={styles.legendItem}>
            <View style={[styles.dot, {backgroundColor: color}]} />
            <AppText variant="caption" color="textSubtle">
              {t(`groups.${name}`, {count})}
            </AppText>
          </View>
        ))}
      </View>
      {plan.undatedCount > 0 && (
        <AppText variant="caption" color="textSubtle">
          {t('undatedHint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 10, paddingBottom: 4},
  bar: {flexDirection: 'row', gap: 3},
  segment: {minWidth: 10, height: 10, borderRadius: 5},
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 4},
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: 6},
  dot: {width: 8, height: 8, borderRadius: 4},
});
