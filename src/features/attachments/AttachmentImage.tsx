import type {PropsWithChildren, ReactElement} from 'react';
import type {FileVariant} from '@stublight/domain/attachments/fileSchemas';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {ImageWithFallback} from '../../components/artwork/ImageWithFallback';
import {useTheme} from '../../theme/ThemeContext';
import {useAttachmentFile} from './useAttachmentFile';

interface AttachmentImageProps {
  attachment: Attachment;
  variant?: FileVariant;
}

/** Fills its parent, with its children until the file has loaded. A ticket can be transparent, so it lies on white. */
export function AttachmentImage({
  attachment,
  variant = 'thumbnail',
  children,
}: PropsWithChildren<AttachmentImageProps>): ReactElement {
  const {colors} = useTheme();
  const {uri} = useAttachmentFile(attachment, variant);
  return (
    <ImageWithFallback
      uri={uri}
      backgroundColor={
        attachment.kind === 'ticket' ? colors.artworkLight : undefined
      }>
      {children}
    </ImageWithFallback>
  );
}
