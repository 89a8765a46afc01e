import {uniq} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_ATTACHMENTS_PER_CONCERT} from '@stublight/domain/limits';
import type {Attachment, Concert} from '@stublight/domain/records/recordTypes';
import {ConcertLoader} from '../../components/concerts/ConcertLoader';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {ScrollScreen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {AppText} from '../../components/primitives/AppText';
import {IconButton} from '../../components/primitives/IconButton';
import {useSheet} from '../../components/sheets/useSheet';
import {selectAttachments} from '../../database/queries/attachmentQueries';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {KIND_ICONS} from './attachmentIcons';
import {AddAttachmentSheet} from './components/AddAttachmentSheet';
import {AttachmentGrid} from './components/AttachmentGrid';
import {AdditionNotices, UploadNotice} from './components/AttachmentNotices';
import {useAddAttachments} from './useAddAttachments';

interface AttachmentGroupsProps {
  concert: Concert;
  attachments: Attachment[] | undefined;
  onAdd: () => void;
}

function AttachmentGroups({
  concert,
  attachments,
  onAdd,
}: AttachmentGroupsProps): ReactElement {
  const {t} = useTranslation('attachments');
  if (attachments === undefined) {
    return (
      <Skeleton>
        <SkeletonBlock height={232} />
      </Skeleton>
    );
  }
  if (attachments.length === 0) {
    return (
      <EmptyState
        icon={KIND_ICONS.ticket}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{label: t('empty.action'), icon: 'plus', onPress: onAdd}}
      />
    );
  }
  return (
    <>
      <UploadNotice attachments={attachments} />
      {uniq(attachments.map(attachment => attachment.kind)).map(kind => (
        <Section key={kind} icon={KIND_ICONS[kind]} title={t(`groups.${kind}`)}>
          <AttachmentGrid
            concert={concert}
            attachments={attachments.filter(
              attachment => attachment.kind === kind,
            )}
          />
        </Section>
      ))}
      <AppText variant="caption" color="textSubtle" align="center">
        {t('usage', {
          count: attachments.length,
          maxCount: MAX_ATTACHMENTS_PER_CONCERT,
        })}
      </AppText>
    </>
  );
}

export function AttachmentsScreen({
  route,
}: ScreenProps<'Attachments'>): ReactElement {
  const {t} = useTranslation('attachments');
  const {concertId} = route.params;
  const attachments = useDatabaseQuery(selectAttachments, concertId);
  const [addFiles, additionStatus] = useAddAttachments(concertId);
  const [addSheet, openAddSheet] = useSheet();
  return (
    <ConcertLoader concertId={concertId}>
      {concert => (
        <ScrollScreen
          title={t('title')}
          headerAction={
            <IconButton
              icon="plus"
              label={t('addLabel')}
              onPress={openAddSheet}
            />
          }>
          <AdditionNotices {...additionStatus} />
          <AttachmentGroups
            concert={concert}
            attachments={attachments}
            onAdd={openAddSheet}
          />
          <AddAttachmentSheet {...addSheet} onPick={addFiles} />
        </ScrollScreen>
      )}
    </ConcertLoader>
  );
}
