import {useTransition, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {useShowToast} from '../../../components/feedback/ToastProvider';
import {AppText} from '../../../components/primitives/AppText';
import {Button} from '../../../components/primitives/Button';
import {Icon} from '../../../components/primitives/Icon';
import {IconButton} from '../../../components/primitives/IconButton';
import {useErrorReporter} from '../../../errors/ErrorReporterContext';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import {usePlatform} from '../../../platform/PlatformContext';
import {useAppDispatch} from '../../../store/hooks';
import {ensureAttachmentFile} from '../../../sync/attachmentDownloads';
import {UPLOAD_STATE_ICONS} from '../attachmentIcons';

interface ViewerFooterProps {
  attachment: Attachment;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
}

export function ViewerFooter({
  attachment,
  hasPrevious,
  hasNext,
  onStep,
}: ViewerFooterProps): ReactElement {
  const {t} = useTranslation('attachments');
  const reportUnexpectedError = useErrorReporter();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {shareSheet} = usePlatform();
  const [isSharing, startSharing] = useTransition();
  const {fileName, mime, uploadState} = attachment;
  const statusColor = uploadState === 'failed' ? 'warning' : 'textSubtle';

  async function shareFile(): Promise<void> {
    try {
      const uri = await dispatch(ensureAttachmentFile(attachment));
      await shareSheet.shareContent({file: {uri, mime, fileName}});
    } catch (error) {
      reportUnexpectedError(error);
      showToast({message: getErrorMessage(error, 'attachments')});
    }
  }

  return (
    <>
      <View style={styles.status}>
        <Icon
          name={UPLOAD_STATE_ICONS[uploadState]}
          size={16}
          color={statusColor}
        />
        <AppText variant="caption" color={statusColor}>
          {t(`uploadStates.${uploadState}`)}
        </AppText>
      </View>
      <View style={styles.actions}>
        <IconButton
          icon="chevron-left"
          label={t('viewer.previous')}
          disabled={!hasPrevious}
          onPress={() => onStep(-1)}
        />
        <Button
          variant="secondary"
          icon="export-variant"
          label={t('viewer.share')}
          isLoading={isSharing}
          onPress={() => startSharing(shareFile)}
          style={styles.shareButton}
        />
        <IconButton
          icon="chevron-right"
          label={t('viewer.next')}
          disabled={!hasNext}
          onPress={() => onStep(1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  actions: {flexDirection: 'row', alignItems: 'center', gap: 12},
  shareButton: {flex: 1},
});
