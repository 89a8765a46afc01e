import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import {ScrollScreen} from '../../components/layout/Screen';
import {AppText} from '../../components/primitives/AppText';
import {Button} from '../../components/primitives/Button';
import {Icon} from '../../components/primitives/Icon';
import {ListCard} from '../../components/primitives/ListCard';
import {ListRow} from '../../components/primitives/ListRow';
import {useFormatters} from '../../i18n/useFormatters';
import type {ScreenProps} from '../../routes';
import {useIsPremium} from '../../store/hooks';
import {PremiumTicket} from './components/PremiumTicket';
import {useGetSubscriptionQuery} from './premiumApi';

const MANAGE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';

/** Shows the cached entitlement at once, and adds the plan and expiry when the server answers. */
export function SubscriptionScreen({
  navigation,
}: ScreenProps<'Subscription'>): ReactElement {
  const {t} = useTranslation('premium', {keyPrefix: 'subscription'});
  const {formatDate} = useFormatters();
  const isPremium = useIsPremium();
  const {data: subscription} = useGetSubscriptionQuery();

  function describeStatus(): string {
    if (!subscription?.expiresAt)
      return t(isPremium ? 'onEveryDevice' : 'freeSubtitle');
    return t(subscription.status === 'active' ? 'activeUntil' : 'endedOn', {
      date: formatDate(getDeviceLocalDate(subscription.expiresAt), 'long'),
    });
  }

  return (
    <ScrollScreen
      title={t('title')}
      footer={
        !isPremium && (
          <Button
            icon="crown"
            label={t('seePlans')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )
      }>
      <ListCard>
        <ListRow
          icon={isPremium ? 'check-decagram' : 'ticket-outline'}
          tone={isPremium ? 'success' : 'neutral'}
          title={t(isPremium ? 'premiumTitle' : 'freeTitle')}
          subtitle={describeStatus()}
        />
        {subscription?.plan ? (
          <ListRow
            role="link"
            icon="apple"
            tone="neutral"
            title={t('manage')}
            subtitle={t(`billed.${subscription.plan}`)}
            trailing={<Icon name="open-in-new" color="textSubtle" />}
            onPress={() => Linking.openURL(MANAGE_SUBSCRIPTIONS_URL)}
          />
        ) : null}
      </ListCard>
      <PremiumTicket title={t(isPremium ? 'included' : 'offered')} />
      <AppText variant="caption" color="textSubtle" align="center">
        {t('keepsData')}
      </AppText>
    </ScrollScreen>
  );
}
