// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function SharedTicketScreen(): ReactElement {
  return <ScreenHeader title="SharedTicket" />;
}
