import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Notice} from '../../../components/feedback/Notice';
import {useAnnouncement} from '../../../components/feedback/useAnnouncement';
import {Button} from '../../../components/primitives/Button';
import {Card} from '../../../components/primitives/Card';
import type {IconName} from '../../../components/primitives/Icon';
import {ListRow} from '../../../components/primitives/ListRow';
import type {FileTask} from '../useFileTask';

interface TaskCardProps {
  name: 'csv' | 'archive' | 'restore';
  icon: IconName;
  task: FileTask;
  disabled?: boolean;
}

export function TaskCard({
  name,
  icon,
  task,
  disabled,
  children,
}: PropsWithChildren<TaskCardProps>): ReactElement {
  const {t} = useTranslation('diaryExport');
  useAnnouncement(
    task.outcomes.find(outcome => outcome.tone !== 'error')?.message,
  );
  return (
    <Card style={styles.card}>
      <ListRow
        icon={icon}
        title={t(`${name}.title`)}
        subtitle={t(`${name}.description`)}
      />
      {task.outcomes.map(outcome => (
        <Notice key={outcome.message} {...outcome} />
      ))}
      <Button
        variant={name === 'archive' ? 'primary' : 'tinted'}
        label={t(`${name}.action`)}
        isLoading={task.isRunning}
        disabled={disabled}
        onPress={task.startTask}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8, paddingTop: 6},
});
