// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function PaywallScreen(): ReactElement {
  return <ScreenHeader title="Paywall" />;
}
