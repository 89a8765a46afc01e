import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollScreen} from '../../components/layout/Screen';
import {ListCard} from '../../components/primitives/ListCard';
import {ListRow} from '../../components/primitives/ListRow';
import type {ScreenProps} from '../../routes';
import {SubscriptionRow} from '../premium/SubscriptionRow';
import {AccountActionsCard} from './AccountActionsCard';
import {AccountTicket} from './AccountTicket';

export function AccountSettingsScreen({
  navigation,
}: ScreenProps<'AccountSettings'>): ReactElement {
  const {t} = useTranslation('account');
  return (
    <ScrollScreen title={t('title')}>
      <AccountTicket />
      <ListCard>
        <ListRow
          icon="devices"
          title={t('devices.title')}
          subtitle={t('devices.subtitle')}
          onPress={() => navigation.navigate('Devices')}
        />
        <SubscriptionRow />
      </ListCard>
      <AccountActionsCard />
    </ScrollScreen>
  );
}
