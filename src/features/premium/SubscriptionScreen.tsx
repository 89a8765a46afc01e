// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function SubscriptionScreen(): ReactElement {
  return <ScreenHeader title="Subscription" />;
}
