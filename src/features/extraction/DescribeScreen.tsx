// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function DescribeScreen(): ReactElement {
  return <ScreenHeader title="Describe" />;
}
