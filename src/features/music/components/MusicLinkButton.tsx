import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Notice, OfflineNotice} from '../../../components/feedback/Notice';
import {Button} from '../../../components/primitives/Button';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import {useAppDispatch, useIsOnline} from '../../../store/hooks';
import {refreshAccount} from '../../../store/refreshAccount';
import {useBackgroundTask} from '../../../sync/useBackgroundTask';
import {musicApi} from '../musicApi';

const POLL_INTERVAL_MS = 2_000;

/** Opens the link page in the system browser, then polls the account until it is linked. */
export function MusicLinkButton({
  onLinked,
}: {
  onLinked?: () => void;
}): ReactElement {
  const {t} = useTranslation('music');
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [startMusicLink, {isLoading}] = musicApi.useStartMusicLinkMutation();
  const [isWaiting, setIsWaiting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useBackgroundTask(
    async signal => {
      const {musicLinked} = await dispatch(refreshAccount());
      if (!musicLinked || signal.aborted) return;
      setIsWaiting(false);
      onLinked?.();
    },
    {
      isEnabled: isWaiting && isOnline,
      intervalMs: POLL_INTERVAL_MS,
    },
  );

  async function openLinkPage(): Promise<void> {
    setIsWaiting(false);
    setErrorMessage(null);
    try {
      const {url} = await startMusicLink().unwrap();
      await Linking.openURL(url);
      setIsWaiting(true);
    } catch (error) {
      setErrorMessage(getErrorMessage(error, 'music'));
    }
  }

  return (
    <>
      {!isOnline && <OfflineNotice message={t('link.offline')} />}
      {isOnline && isWaiting && (
        <Notice icon="open-in-new" message={t('link.waiting')} />
      )}
      {isOnline && errorMessage !== null && (
        <Notice tone="error" message={errorMessage} />
      )}
      <Button
        icon="link-variant"
        label={t('link.action')}
        isLoading={isLoading}
        disabled={!isOnline}
        onPress={openLinkPage}
      />
    </>
  );
}
