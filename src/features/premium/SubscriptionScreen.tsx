import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import type {PremiumPlan} from '@stublight/domain/billing/billingSchemas';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import {Notice} from '../../components/feedback/Notice';
import {ScrollScreen} from '../../components/layout/Screen';
import {AppText} from '../../components/primitives/AppText';
import {Button} from '../../components/primitives/Button';
import {Icon} from '../../components/primitives/Icon';
import {ListCard} from '../../components/primitives/ListCard';
import {ListRow} from '../../components/primitives/ListRow';
import {useFormatters} from '../../i18n/useFormatters';
import {usePlatform} from '../../platform/PlatformContext';
import type {ScreenProps} from '../../routes';
import {useIsPremium} from '../../store/hooks';
import {PremiumTicket} from './components/PremiumTicket';
import {useGetSubscriptionQuery} from './premiumApi';

const MANAGE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';

/** Only a device with the App Store can manage the plan. */
function PlanRow({plan}: {plan: PremiumPlan}): ReactElement {
  const {t} = useTranslation('premium', {keyPrefix: 'subscription'});
  const {billing} = usePlatform();
  const rowProps = {
    icon: 'apple',
    tone: 'neutral',
    subtitle: t(`billed.${plan}`),
  } as const;
  if (!billing.isAvailable)
    return <ListRow {...rowProps} title={t('manageElsewhere')} />;
  return (
    <ListRow
      {...rowProps}
      role="link"
      title={t('manage')}
      trailing={<Icon name="open-in-new" color="textSubtle" />}
      onPress={() => Linking.openURL(MANAGE_SUBSCRIPTIONS_URL)}
    />
  );
}

/** Shows the cached entitlement at once, and adds the plan and expiry when the server answers. */
export function SubscriptionScreen({
  navigation,
}: ScreenProps<'Subscription'>): ReactElement {
  const {t} = useTranslation('premium', {keyPrefix: 'subscription'});
  const {formatDate} = useFormatters();
  const {billing} = usePlatform();
  const isPremium = useIsPremium();
  const {data: subscription} = useGetSubscriptionQuery();

  function describeStatus(): string {
    const isOutdated = (subscription?.status === 'active') !== isPremium;
    if (!subscription?.expiresAt || isOutdated)
      return t(isPremium ? 'onEveryDevice' : 'freeSubtitle');
    const date = formatDate(getDeviceLocalDate(subscription.expiresAt), 'long');
    if (!isPremium) return t('endedOn', {date});
    return t(subscription.plan ? 'activeUntil' : 'grantedUntil', {date});
  }

  return (
    <ScrollScreen
      title={t('title')}
      footer={
        !isPremium &&
        billing.isAvailable && (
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
        {subscription?.plan ? <PlanRow plan={subscription.plan} /> : null}
      </ListCard>
      {!isPremium && !billing.isAvailable && (
        <Notice tone="neutral" message={t('unsupportedDevice')} />
      )}
      <PremiumTicket title={t(isPremium ? 'included' : 'offered')} />
      <AppText variant="caption" color="textSubtle" align="center">
        {t('keepsData')}
      </AppText>
    </ScrollScreen>
  );
}
