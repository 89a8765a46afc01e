// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function MusicOnboardingScreen(): ReactElement {
  return <ScreenHeader title="MusicOnboarding" />;
}
