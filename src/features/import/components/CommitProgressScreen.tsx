import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {ProgressBar} from '../../../components/feedback/ProgressBar';
import {Button} from '../../../components/primitives/Button';
import type {CommitProgress} from '../useImportCommit';
import {StepScreen} from './StepScreen';

export function CommitProgressScreen({
  preparedCount,
  concertCount,
  onCancel,
}: CommitProgress & {onCancel: () => void}): ReactElement {
  const {t} = useTranslation(['csvImport', 'common']);
  const isSaving = preparedCount === concertCount;
  return (
    <StepScreen
      step="preview"
      onBack={onCancel}
      actions={
        <Button
          variant="secondary"
          label={t('common:cancel')}
          disabled={isSaving}
          onPress={onCancel}
        />
      }>
      <EmptyState
        icon="tray-arrow-down"
        title={t('progress.title')}
        message={
          isSaving
            ? t('progress.saving')
            : t('progress.preparing', {preparedCount, concertCount})
        }>
        <View style={styles.progress}>
          <ProgressBar
            label={t('progress.title')}
            fraction={preparedCount / concertCount}
          />
        </View>
      </EmptyState>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  progress: {width: 220, marginTop: 12},
});
