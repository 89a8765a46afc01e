import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ProgressState} from '../../../components/feedback/ProgressState';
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
      <ProgressState
        icon="tray-arrow-down"
        title={t('progress.title')}
        message={
          isSaving
            ? t('progress.saving')
            : t('progress.preparing', {preparedCount, concertCount})
        }
        fraction={preparedCount / concertCount}
      />
    </StepScreen>
  );
}
