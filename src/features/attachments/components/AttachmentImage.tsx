import type {ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import type {FileVariant} from '@stublight/domain/attachments/fileSchemas';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {useAttachmentFile} from '../useAttachmentFile';

interface AttachmentImageProps {
  attachment: Attachment;
  variant: FileVariant;
  resizeMode?: 'cover' | 'contain';
}

/** Fills its parent once the file is on the device. */
export function AttachmentImage({
  attachment,
  variant,
  resizeMode = 'cover',
}: AttachmentImageProps): ReactElement | null {
  const {uri} = useAttachmentFile(attachment, variant);
  if (uri === undefined) return null;
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={{uri}}
      resizeMode={resizeMode}
      style={StyleSheet.absoluteFill}
    />
  );
}
