import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, OfflineNotice} from '../../../components/feedback/Notice';
import {SessionExpiredNotice} from '../../../components/feedback/SessionExpiredNotice';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useAppSelector, useIsSessionExpired} from '../../../store/hooks';
import {useHasCompletedPull} from '../../../sync/useHasCompletedPull';

/** Shows nothing while sync is healthy. */
export function SyncIndicator(): ReactElement | null {
  const {t} = useTranslation('home', {keyPrefix: 'sync'});
  const navigation = useAppNavigation();
  const hasCompletedPull = useHasCompletedPull();
  const isSessionExpired = useIsSessionExpired();
  const {isOnline, progress, errorCode, rejections} = useAppSelector(
    state => state.sync,
  );
  const detailsAction = {
    label: t('details'),
    onPress: () => navigation.navigate('SyncStatus'),
  };

  if (isSessionExpired) return <SessionExpiredNotice message={t('expired')} />;
  if (!isOnline) return <OfflineNotice message={t('offline')} />;
  if (progress !== null)
    return (
      <Notice
        icon="cloud-download-outline"
        message={t('progress', {percent: Math.round(progress * 100)})}
      />
    );
  if (errorCode !== null)
    return (
      <Notice
        tone="neutral"
        icon="cloud-sync-outline"
        message={t(hasCompletedPull ? 'retrying' : 'incomplete')}
        action={detailsAction}
      />
    );
  if (rejections.length > 0)
    return (
      <Notice tone="warning" message={t('rejected')} action={detailsAction} />
    );
  return null;
}
