import {usePreventRemove} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ProgressState} from '../../../components/feedback/ProgressState';
import {ScrollScreen} from '../../../components/layout/Screen';
import {Button} from '../../../components/primitives/Button';
import type {PhotoProgress} from '../usePhotoImport';

interface ProgressStepProps {
  progress: PhotoProgress;
  onCancel: () => void;
}

export function ProgressStep({
  progress: {task, doneCount, totalCount},
  onCancel,
}: ProgressStepProps): ReactElement {
  const {t} = useTranslation('photoImport');
  const hasStarted = totalCount > 0;
  // Going back stops the task, and the next step says how far it came.
  usePreventRemove(hasStarted, onCancel);
  return (
    <ScrollScreen
      title={t('title')}
      backButton="close"
      footer={
        hasStarted && (
          <Button
            variant="secondary"
            label={t('progress.stop')}
            onPress={onCancel}
          />
        )
      }>
      <ProgressState
        icon="image-multiple-outline"
        title={t(`progress.${task}`)}
        message={
          hasStarted
            ? t('progress.position', {doneCount, totalCount})
            : t('progress.waiting')
        }
        fraction={hasStarted ? doneCount / totalCount : 0}
      />
    </ScrollScreen>
  );
}
