import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../../components/primitives/SegmentedControl';
import type {SearchSegment} from '../../../database/search/loadSearchIndexes';

const SEGMENTS: SearchSegment[] = ['concerts', 'artists', 'venues'];

interface SegmentTabsProps {
  segment: SearchSegment;
  onSelect: (segment: SearchSegment) => void;
}

export const SegmentTabs = memo(function SegmentTabs({
  segment,
  onSelect,
}: SegmentTabsProps): ReactElement {
  const {t} = useTranslation('search');
  return (
    <SegmentedControl
      segments={SEGMENTS.map(value => ({value, label: t(`segment.${value}`)}))}
      selectedValue={segment}
      onSelect={onSelect}
    />
  );
});
