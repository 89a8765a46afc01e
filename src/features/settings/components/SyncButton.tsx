import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/primitives/Button';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useAppSelector, useIsSessionExpired} from '../../../store/hooks';
import {useSyncNow} from '../../../sync/RecordSyncProvider';

export function SyncButton(): ReactElement {
  const {t} = useTranslation('settings', {keyPrefix: 'sync'});
  const navigation = useAppNavigation();
  const syncNow = useSyncNow();
  const isSessionExpired = useIsSessionExpired();
  const {isOnline, isSyncing} = useAppSelector(state => state.sync);

  if (isSessionExpired)
    return (
      <Button
        label={t('signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  return (
    <Button
      icon="sync"
      label={t('syncNow')}
      disabled={!isOnline}
      isLoading={isSyncing}
      onPress={syncNow}
    />
  );
}
