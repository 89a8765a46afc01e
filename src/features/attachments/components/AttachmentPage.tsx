import {noop} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {isImage} from '@stublight/domain/attachments/fileFormats';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {
  ErrorState,
  OfflineState,
} from '../../../components/feedback/ErrorState';
import {OfflineNotice} from '../../../components/feedback/Notice';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import {usePlatform} from '../../../platform/PlatformContext';
import {useIsOnline} from '../../../store/hooks';
import {SCREEN_GUTTER} from '../../../theme/metrics';
import {useTheme} from '../../../theme/ThemeContext';
import {useAttachmentFile} from '../useAttachmentFile';
import {ZoomableImage, type ZoomProps} from './ZoomableImage';

type AttachmentPageProps = ZoomProps & {attachment: Attachment};

/** Shows an image's thumbnail while its original loads or is out of reach. */
function PendingImage({
  attachment,
  isOffline,
  ...zoomProps
}: AttachmentPageProps & {isOffline: boolean}): ReactElement {
  const {t} = useTranslation('attachments');
  const {uri} = useAttachmentFile(attachment, 'thumbnail');
  if (uri === undefined) return <PendingFile isOffline={isOffline} />;
  return (
    <>
      <ZoomableImage
        uri={uri}
        label={attachment.fileName}
        isOnWhite={attachment.kind === 'ticket'}
        onError={noop}
        {...zoomProps}
      />
      {isOffline ? (
        <View style={styles.notice}>
          <OfflineNotice message={t('viewer.offlineThumbnail')} />
        </View>
      ) : (
        <PendingFile isOffline={false} />
      )}
    </>
  );
}

function PendingFile({isOffline}: {isOffline: boolean}): ReactElement {
  const {t} = useTranslation(['attachments', 'common']);
  const {colors} = useTheme();
  if (isOffline) return <OfflineState message={t('viewer.offline')} />;
  return (
    <ActivityIndicator
      aria-label={t('common:loading')}
      size="large"
      color={colors.text}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function AttachmentPage({
  attachment,
  ...zoomProps
}: AttachmentPageProps): ReactElement {
  const {t} = useTranslation('attachments');
  const {PdfView} = usePlatform();
  const isOnline = useIsOnline();
  const {uri, error, retryDownload} = useAttachmentFile(attachment, 'original');
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (error !== undefined && isOnline)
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
    const isOffline = error !== undefined;
    return isImage(attachment) ? (
      <PendingImage
        attachment={attachment}
        isOffline={isOffline}
        {...zoomProps}
      />
    ) : (
      <PendingFile isOffline={isOffline} />
    );
  }

  const fileProps = {
    uri,
    label: attachment.fileName,
    onError: () => setIsUnreadable(true),
  };
  return isImage(attachment) ? (
    <ZoomableImage
      {...fileProps}
      {...zoomProps}
      isOnWhite={attachment.kind === 'ticket'}
    />
  ) : (
    <PdfView {...fileProps} />
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    bottom: 12,
  },
});
