import {sumBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BreakdownBar} from '../../../components/feedback/BreakdownBar';
import {StepTitle} from '../../../components/layout/StepTitle';
import {AppText} from '../../../components/primitives/AppText';
import type {PickedPhoto} from '../../attachments/readPhoto';
import {listCaptureNights, type PhotoImportPlan} from '../planPhotoImport';

interface PlanSummaryProps {
  plan: PhotoImportPlan;
  photos: PickedPhoto[];
}

export function PlanSummary({plan, photos}: PlanSummaryProps): ReactElement {
  const {t} = useTranslation(['photoImport', 'diary']);
  const groups = [
    {
      name: 'matched',
      color: 'success',
      count: sumBy(plan.matches, match => match.photos.length),
    },
    {
      name: 'unmatched',
      color: 'emphasisFill',
      count: sumBy(plan.unmatchedNights, night => night.photos.length),
    },
    {name: 'duplicates', color: 'accent', count: plan.duplicateCount},
    {name: 'undated', color: 'textSubtle', count: plan.undatedCount},
  ] as const;
  return (
    <View style={styles.summary}>
      <StepTitle
        title={t('summary', {
          photos: t('diary:photoCount', {count: photos.length}),
          count: listCaptureNights(photos).length,
        })}
      />
      <BreakdownBar
        segments={groups.map(({name, color, count}) => ({
          label: t(`groups.${name}`, {count}),
          color,
          count,
        }))}
      />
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
});
