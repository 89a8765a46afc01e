import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  AssistantTask,
  ModelDisclosure,
} from '@stublight/domain/assistant/assistantOptions';
import {Notice} from '../../../components/feedback/Notice';
import type {IconName} from '../../../components/primitives/Icon';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';

const TASK_ICONS: Record<AssistantTask, IconName> = {
  descriptions: 'creation',
  scans: 'ticket-outline',
  questions: 'chat-outline',
  bios: 'text-account',
};

export function DisclosureDetails({
  tasks,
}: Pick<ModelDisclosure, 'tasks'>): ReactElement {
  const {t} = useTranslation('modelConsent');
  return (
    <>
      <ListCard>
        {tasks.map(task => (
          <ListRow
            key={task}
            icon={TASK_ICONS[task]}
            title={t(`tasks.${task}.title`)}
            subtitle={t(`tasks.${task}.sent`)}
          />
        ))}
      </ListCard>
      <Notice icon="lock-outline" message={t('neverSent')} />
    </>
  );
}
