import type {ReactElement} from 'react';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {RADII} from '../../../theme/metrics';

export function StatsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={220} borderRadius={RADII.ticket} />
      <SkeletonBlock height={52} />
      <SkeletonBlock height={186} borderRadius={RADII.card} />
      <SkeletonBlock height={96} />
    </Skeleton>
  );
}
