// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function PrivacyScreen(): ReactElement {
  return <ScreenHeader title="Privacy" />;
}
