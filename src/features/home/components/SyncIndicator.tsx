import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, OfflineNotice} from '../../../components/feedback/Notice';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {sessionEnded} from '../../../store/sessionSlice';

/** Shows nothing while sync is healthy. */
export function SyncIndicator(): ReactElement | null {
  const {t} = useTranslation('home', {keyPrefix: 'sync'});
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(state => state.session.isExpired);
  const {isOnline, progress, errorCode, rejections} = useAppSelector(
    state => state.sync,
  );
  const detailsAction = {
    label: t('details'),
    onPress: () => navigation.navigate('SyncStatus'),
  };

  if (isSessionExpired)
    return (
      <Notice
        tone="warning"
        message={t('expired')}
        action={{
          label: t('signIn'),
          onPress: () => dispatch(sessionEnded('expired')),
        }}
      />
    );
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
        message={t('retrying')}
        action={detailsAction}
      />
    );
  if (rejections.length > 0)
    return (
      <Notice tone="warning" message={t('rejected')} action={detailsAction} />
    );
  return null;
}
