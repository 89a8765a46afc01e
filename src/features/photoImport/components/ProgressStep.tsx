import {usePreventRemove} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {ProgressBar} from '../../../components/feedback/ProgressBar';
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
  const title = t(`progress.${task}`);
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
      <EmptyState
        icon="image-multiple-outline"
        title={title}
        message={
          hasStarted
            ? t('progress.position', {doneCount, totalCount})
            : t('progress.waiting')
        }>
        <View style={styles.bar}>
          <ProgressBar
            label={title}
            fraction={hasStarted ? doneCount / totalCount : 0}
          />
        </View>
      </EmptyState>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  bar: {width: 240, marginTop: 12},
});
