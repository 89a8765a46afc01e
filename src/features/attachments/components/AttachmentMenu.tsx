import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isImage} from '@stublight/domain/attachments/fileFormats';
import type {Attachment, Concert} from '@stublight/domain/records/recordTypes';
import {useShowToast} from '../../../components/feedback/ToastProvider';
import {IconButton} from '../../../components/primitives/IconButton';
import {
  ActionSheet,
  type SheetAction,
} from '../../../components/sheets/ActionSheet';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
import {editConcertFields} from '../../../database/mutations/updateConcert';
import {KIND_ICONS} from '../attachmentIcons';
import {deleteAttachment, setAttachmentKind} from '../attachmentMutations';

function getOtherKind(attachment: Attachment): Attachment['kind'] {
  if (attachment.kind !== 'ticket') return 'ticket';
  return isImage(attachment) ? 'photo' : 'document';
}

interface AttachmentMenuProps {
  concert: Concert;
  attachment: Attachment;
  onDeleted: () => void;
}

export function AttachmentMenu({
  concert,
  attachment,
  onDeleted,
}: AttachmentMenuProps): ReactElement {
  const {t} = useTranslation(['attachments', 'common']);
  const runMutation = useDatabaseMutation();
  const showToast = useShowToast();
  const [menuSheet, openMenuSheet] = useSheet();
  const [deleteSheet, openDeleteSheet] = useSheet();
  const isCover = concert.coverAttachmentId === attachment.id;
  const otherKind = getOtherKind(attachment);

  async function toggleCover(): Promise<void> {
    const coverAttachmentId = isCover ? null : attachment.id;
    const isSaved = await runMutation((database, nowMs) =>
      editConcertFields(database, concert.id, {coverAttachmentId}, nowMs),
    );
    if (isSaved && !isCover) showToast({message: t('viewer.coverSet')});
  }

  async function confirmDeletion(): Promise<void> {
    const isDeleted = await runMutation((database, nowMs) =>
      deleteAttachment(database, concert, attachment.id, nowMs),
    );
    if (isDeleted) onDeleted();
  }

  const actions = compact<SheetAction | false>([
    isImage(attachment) && {
      icon: isCover ? 'star-off-outline' : 'star-outline',
      title: isCover ? t('viewer.removeCover') : t('viewer.useAsCover'),
      onPress: toggleCover,
    },
    {
      icon: KIND_ICONS[otherKind],
      title:
        otherKind === 'ticket'
          ? t('viewer.markAsTicket')
          : t('viewer.unmarkAsTicket'),
      onPress: () =>
        runMutation((database, nowMs) =>
          setAttachmentKind(database, attachment.id, otherKind, nowMs),
        ),
    },
    {
      icon: 'trash-can-outline',
      tone: 'error',
      title: t('common:delete'),
      onPress: openDeleteSheet,
    },
  ]);

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common:more')}
        onPress={openMenuSheet}
      />
      <ActionSheet
        {...menuSheet}
        title={t(`kinds.${attachment.kind}`)}
        subtitle={attachment.fileName}
        actions={actions}
      />
      <ConfirmSheet
        {...deleteSheet}
        isDestructive
        title={t(`viewer.deleteTitle.${attachment.kind}`)}
        message={t('viewer.deleteMessage')}
        confirmLabel={t('viewer.confirmDelete')}
        onConfirm={confirmDeletion}
      />
    </>
  );
}
