// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function YearInReviewScreen(): ReactElement {
  return <ScreenHeader title="YearInReview" />;
}
