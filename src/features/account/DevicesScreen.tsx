import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState, OfflineState} from '../../components/feedback/ErrorState';
import {ListSkeleton} from '../../components/feedback/Skeleton';
import {ScrollScreen} from '../../components/layout/Screen';
import {AppText} from '../../components/primitives/AppText';
import {ListCard} from '../../components/primitives/ListCard';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import {useIsOnline} from '../../store/hooks';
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

export function DevicesScreen(): ReactElement {
  const {t} = useTranslation('account');
  return (
    <ScrollScreen title={t('devices.title')}>
      <DeviceList />
    </ScrollScreen>
  );
}
