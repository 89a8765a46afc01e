import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/primitives/Chip';
import {ChipRow} from '../../../components/primitives/ChipRow';
import type {MapArea} from '../mapAreas';

interface MapAreaChipsProps {
  areas: MapArea[];
  shownArea?: MapArea;
  onSelect: (area: MapArea) => void;
}

export function MapAreaChips({
  areas,
  shownArea,
  onSelect,
}: MapAreaChipsProps): ReactElement {
  const {t} = useTranslation('map');
  return (
    <ChipRow>
      {areas.map(area => (
        <Chip
          key={area.key}
          icon={area.kind === 'city' ? 'city-variant-outline' : 'flag-outline'}
          label={area.name}
          aria-label={t('goToArea', {name: area.name})}
          isSelected={area === shownArea}
          onPress={() => onSelect(area)}
        />
      ))}
    </ChipRow>
  );
}
