import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {isImage} from '@stublight/domain/attachments/fileFormats';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {
  ErrorState,
  OfflineState,
} from '../../../components/feedback/ErrorState';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import {usePlatform} from '../../../platform/PlatformContext';
import {useIsOnline} from '../../../store/hooks';
import {useTheme} from '../../../theme/ThemeContext';
import {useAttachmentFile} from '../useAttachmentFile';
import {AttachmentImage} from './AttachmentImage';
import {ZoomableImage, type ZoomProps} from './ZoomableImage';

export function AttachmentPage({
  attachment,
  ...zoomProps
}: ZoomProps & {attachment: Attachment}): ReactElement {
  const {t} = useTranslation(['attachments', 'common']);
  const {colors} = useTheme();
  const {PdfView} = usePlatform();
  const isOnline = useIsOnline();
  const {uri, error, retryDownload} = useAttachmentFile(attachment, 'original');
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (error !== undefined && !isOnline)
    return <OfflineState message={t('viewer.offline')} />;
  if (error !== undefined)
    return (
      <ErrorState
        message={getErrorMessage(error, 'attachments')}
        onRetry={retryDownload}
      />
    );
  if (isUnreadable) {
    return (
      <EmptyState
        icon="file-alert-outline"
        tone="warning"
        title={t('viewer.unreadableTitle')}
        message={t('viewer.unreadableMessage')}
      />
    );
  }
  if (uri === undefined) {
    return (
      <>
        {isImage(attachment) && (
          <AttachmentImage
            attachment={attachment}
            variant="thumbnail"
            resizeMode="contain"
          />
        )}
        <ActivityIndicator
          aria-label={t('common:loading')}
          size="large"
          color={colors.text}
          style={StyleSheet.absoluteFill}
        />
      </>
    );
  }

  const fileProps = {
    uri,
    label: attachment.fileName,
    onError: () => setIsUnreadable(true),
  };
  return isImage(attachment) ? (
    <ZoomableImage {...fileProps} {...zoomProps} />
  ) : (
    <PdfView {...fileProps} />
  );
}
