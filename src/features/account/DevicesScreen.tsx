import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {ErrorState, OfflineState} from '../../components/feedback/ErrorState';
import {ListSkeleton} from '../../components/feedback/Skeleton';
import {ScrollScreen} from '../../components/layout/Screen';
import {AppText} from '../../components/primitives/AppText';
import {ListCard} from '../../components/primitives/ListCard';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import type {ScreenProps} from '../../routes';
import {useIsOnline, useIsSessionExpired} from '../../store/hooks';
import {useGetDevicesQuery} from './accountApi';
import {DeviceRow} from './components/DeviceRow';

function DeviceList(): ReactElement {
  const {t} = useTranslation('account', {keyPrefix: 'devices'});
  const isOnline = useIsOnline();
  const {data: devices, error, refetch} = useGetDevicesQuery();

  if (!isOnline) return <OfflineState message={t('offline')} />;
  if (error)
    return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
  if (devices === undefined) return <ListSkeleton rowCount={3} />;
  return (
    <>
      <ListCard>
        {devices.map(device => (
          <DeviceRow key={device.sessionId} device={device} />
        ))}
      </ListCard>
      <AppText variant="caption" color="textSubtle">
        {t('hint')}
      </AppText>
    </>
  );
}

export function DevicesScreen({
  navigation,
}: ScreenProps<'Devices'>): ReactElement {
  const {t} = useTranslation(['account', 'auth']);
  const isSessionExpired = useIsSessionExpired();
  return (
    <ScrollScreen title={t('devices.title')}>
      {isSessionExpired ? (
        <EmptyState
          icon="account-alert-outline"
          tone="warning"
          title={t('devices.expiredTitle')}
          message={t('devices.expiredMessage')}
          action={{
            label: t('auth:signIn'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      ) : (
        <DeviceList />
      )}
    </ScrollScreen>
  );
}
