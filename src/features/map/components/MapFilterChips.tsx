import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/primitives/Chip';
import {ChipRow} from '../../../components/primitives/ChipRow';
import type {MapFilter} from '../queries/selectMapData';

const FILTERS: MapFilter[] = ['all', 'attended', 'upcoming'];

interface MapFilterChipsProps {
  filter: MapFilter;
  onChange: (filter: MapFilter) => void;
}

export function MapFilterChips({
  filter,
  onChange,
}: MapFilterChipsProps): ReactElement {
  const {t} = useTranslation('map');
  return (
    <ChipRow>
      {FILTERS.map(option => (
        <Chip
          key={option}
          role="radio"
          label={t(`filters.${option}`)}
          isSelected={option === filter}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
