import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {OfflineNotice} from '../../../components/feedback/Notice';
import {useShowToast} from '../../../components/feedback/ToastProvider';
import {Button} from '../../../components/primitives/Button';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import {useAppDispatch, useIsOnline} from '../../../store/hooks';
import {refreshAccount} from '../../../store/refreshAccount';
import {musicApi} from '../musicApi';
import {clearLibraryPlaylistIds} from '../playlistRecords';

export function MusicUnlinkButton(): ReactElement {
  const {t} = useTranslation('music');
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const runMutation = useDatabaseMutation();
  const isOnline = useIsOnline();
  const [confirmSheet, openConfirmSheet] = useSheet();
  const [deleteMusicLink, {isLoading}] = musicApi.useDeleteMusicLinkMutation();

  async function unlinkAccount(): Promise<void> {
    try {
      await deleteMusicLink().unwrap();
      await runMutation(clearLibraryPlaylistIds);
      await dispatch(refreshAccount());
      showToast({message: t('unlink.done')});
    } catch (error) {
      showToast({message: getErrorMessage(error, 'music')});
    }
  }

  return (
    <>
      {!isOnline && <OfflineNotice message={t('unlink.offline')} />}
      <Button
        variant="secondary"
        icon="link-variant-off"
        label={t('unlink.action')}
        isLoading={isLoading}
        disabled={!isOnline}
        onPress={openConfirmSheet}
      />
      <ConfirmSheet
        {...confirmSheet}
        title={t('unlink.title')}
        message={t('unlink.message')}
        confirmLabel={t('unlink.confirm')}
        isDestructive
        onConfirm={unlinkAccount}
      />
    </>
  );
}
