import type {ReactElement} from 'react';
import {
  getArtworkSeed,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {ArtistImage} from '../../components/artwork/ArtistImage';
import {selectAttachments} from '../../database/queries/attachmentQueries';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import {AttachmentImage} from './components/AttachmentImage';

/** The thumbnail shows while the original downloads. */
function CoverPhoto({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement | null {
  const attachments = useDatabaseQuery(selectAttachments, concert.id);
  const cover = attachments?.find(({id}) => id === concert.coverAttachmentId);
  if (cover === undefined) return null;
  return (
    <>
      <AttachmentImage attachment={cover} variant="thumbnail" />
      <AttachmentImage attachment={cover} variant="original" />
    </>
  );
}

/** Fills its parent with the cover photo, or else the headliner's image. */
export function ConcertCover({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement {
  return (
    <>
      <ArtistImage
        artist={{
          ...getArtworkSeed(concert),
          imageUrl: concert.headliner.imageUrl,
        }}
      />
      {concert.coverAttachmentId !== null && <CoverPhoto concert={concert} />}
    </>
  );
}
