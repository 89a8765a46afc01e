// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function AboutScreen(): ReactElement {
  return <ScreenHeader title="About" />;
}
