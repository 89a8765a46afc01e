import {partition} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {EmptySection} from '../../components/layout/EmptySection';
import {Section} from '../../components/layout/Section';
import {useSheet} from '../../components/sheets/useSheet';
import {selectAttachments} from '../../database/queries/attachmentQueries';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import {AddAttachmentSheet} from './components/AddAttachmentSheet';
import {AttachmentGrid} from './components/AttachmentGrid';
import {AdditionNotices, UploadNotice} from './components/AttachmentNotices';
import {MIN_MOSAIC_PHOTO_COUNT, PhotoMosaic} from './components/PhotoMosaic';
import {useAddAttachments} from './useAddAttachments';

const MAX_TILE_COUNT = 6;

export function AttachmentsSection({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement | null {
  const {t} = useTranslation(['attachments', 'common']);
  const attachments = useDatabaseQuery(selectAttachments, concert.id);
  const [addFiles, additionStatus] = useAddAttachments(concert.id);
  const [addSheet, openAddSheet] = useSheet();
  if (attachments === undefined) return null;

  const [photos, otherFiles] = partition(
    attachments,
    ({kind}) => kind === 'photo',
  );
  const hasMosaic = photos.length >= MIN_MOSAIC_PHOTO_COUNT;
  const gridAttachments = hasMosaic ? otherFiles : attachments;
  const isEmpty =
    attachments.length === 0 &&
    !additionStatus.progress &&
    additionStatus.refusals.length === 0;
  return (
    <>
      {isEmpty ? (
        <EmptySection
          icon="image-multiple-outline"
          title={t('addLabel')}
          subtitle={t('empty.prompt')}
          onPress={openAddSheet}
        />
      ) : (
        <Section
          icon="image-multiple-outline"
          title={t('title')}
          action={{
            label: t('common:add'),
            accessibilityLabel: t('addLabel'),
            onPress: openAddSheet,
          }}>
          <AdditionNotices {...additionStatus} />
          {hasMosaic && (
            <PhotoMosaic
              photos={photos}
              coverAttachmentId={concert.coverAttachmentId}
            />
          )}
          {gridAttachments.length > 0 && (
            <AttachmentGrid
              concert={concert}
              attachments={gridAttachments}
              maxTileCount={MAX_TILE_COUNT}
            />
          )}
          <UploadNotice attachments={attachments} />
        </Section>
      )}
      <AddAttachmentSheet {...addSheet} onPick={addFiles} />
    </>
  );
}
