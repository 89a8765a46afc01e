// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function DeleteAccountScreen(): ReactElement {
  return <ScreenHeader title="DeleteAccount" />;
}
