import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/primitives/Button';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {sessionEnded} from '../../../store/sessionSlice';
import {useSyncNow} from '../../../sync/RecordSyncProvider';

export function SyncButton(): ReactElement {
  const {t} = useTranslation('settings', {keyPrefix: 'sync'});
  const dispatch = useAppDispatch();
  const syncNow = useSyncNow();
  const isSessionExpired = useAppSelector(state => state.session.isExpired);
  const {isOnline, isSyncing} = useAppSelector(state => state.sync);

  if (isSessionExpired)
    return (
      <Button
        label={t('signIn')}
        onPress={() => dispatch(sessionEnded('expired'))}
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
