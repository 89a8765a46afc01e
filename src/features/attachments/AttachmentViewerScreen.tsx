import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Attachment, Concert} from '@stublight/domain/records/recordTypes';
import {ConcertLoader} from '../../components/concerts/ConcertLoader';
import {EmptyState} from '../../components/feedback/EmptyState';
import {DarkScreen} from '../../components/layout/DarkScreen';
import {useAppNavigation} from '../../components/useAppNavigation';
import {selectAttachments} from '../../database/queries/attachmentQueries';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {AttachmentMenu} from './components/AttachmentMenu';
import {AttachmentPager} from './components/AttachmentPager';
import {ViewerFooter} from './components/ViewerFooter';
import {useScanMode} from './useScanMode';

interface Selection {
  attachmentId: string;
  /** Selects the neighbour once `attachmentId` is deleted. */
  index: number;
}

function getCurrentIndex(
  attachments: Attachment[],
  selection: Selection,
): number {
  const index = attachments.findIndex(({id}) => id === selection.attachmentId);
  return index === -1
    ? Math.min(selection.index, attachments.length - 1)
    : index;
}

interface AttachmentViewerProps {
  concert: Concert;
  attachments: Attachment[];
  initialAttachmentId: string;
}

function AttachmentViewer({
  concert,
  attachments,
  initialAttachmentId,
}: AttachmentViewerProps): ReactElement {
  const {t} = useTranslation('attachments');
  const navigation = useAppNavigation();
  const attachmentIds = attachments.map(({id}) => id);
  const [selection, setSelection] = useState<Selection>({
    attachmentId: initialAttachmentId,
    index: Math.max(0, attachmentIds.indexOf(initialAttachmentId)),
  });
  const [stepCount, setStepCount] = useState(0);
  const currentIndex = getCurrentIndex(attachments, selection);
  const attachment = attachments[currentIndex];
  useScanMode(attachment?.kind === 'ticket');

  function selectIndex(index: number): void {
    const attachmentId = attachmentIds[index];
    if (attachmentId !== undefined) setSelection({attachmentId, index});
  }

  function stepSelection(offset: number): void {
    selectIndex(currentIndex + offset);
    setStepCount(stepCount + 1);
  }

  if (attachment === undefined) {
    return (
      <DarkScreen title={t('title')} backButton="close">
        <EmptyState
          icon="image-off-outline"
          tone="neutral"
          title={t('viewer.emptyTitle')}
          message={t('viewer.emptyMessage')}
        />
      </DarkScreen>
    );
  }
  return (
    <DarkScreen
      backButton="close"
      title={t('viewer.position', {
        kind: t(`kinds.${attachment.kind}`),
        number: currentIndex + 1,
        count: attachments.length,
      })}
      headerAction={
        <AttachmentMenu
          concert={concert}
          attachment={attachment}
          onDeleted={() => attachments.length === 1 && navigation.goBack()}
        />
      }
      footer={
        <ViewerFooter
          attachment={attachment}
          hasPrevious={currentIndex > 0}
          hasNext={currentIndex < attachments.length - 1}
          onStep={stepSelection}
        />
      }>
      {/* A new key remounts the pager at `currentIndex`, without zoom. */}
      <AttachmentPager
        key={[stepCount, ...attachmentIds].join()}
        attachments={attachments}
        currentIndex={currentIndex}
        onSwipe={selectIndex}
      />
    </DarkScreen>
  );
}

export function AttachmentViewerScreen({
  route,
}: ScreenProps<'AttachmentViewer'>): ReactElement {
  const {t} = useTranslation('attachments');
  const {concertId, attachmentId} = route.params;
  const attachments = useDatabaseQuery(selectAttachments, concertId);
  return (
    <ConcertLoader concertId={concertId}>
      {concert =>
        attachments === undefined ? (
          <DarkScreen title={t('title')} backButton="close" />
        ) : (
          <AttachmentViewer
            concert={concert}
            attachments={attachments}
            initialAttachmentId={attachmentId}
          />
        )
      }
    </ConcertLoader>
  );
}
