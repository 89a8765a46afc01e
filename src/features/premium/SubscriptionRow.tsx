import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/primitives/ListRow';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useIsPremium} from '../../store/hooks';

export function SubscriptionRow(): ReactElement {
  const {t} = useTranslation('premium', {keyPrefix: 'subscription'});
  const navigation = useAppNavigation();
  const isPremium = useIsPremium();
  return (
    <ListRow
      icon="crown-outline"
      title={t('title')}
      subtitle={t(isPremium ? 'premiumTitle' : 'freeSummary')}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
