import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/primitives/Chip';
import {ChipRow} from '../../../components/primitives/ChipRow';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {RADII} from '../../../theme/metrics';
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
  const styles = useStyles();
  return (
    <ChipRow>
      {areas.map(area => (
        <View key={area.key}>
          <View style={styles.backing} />
          <Chip
            icon={
              area.kind === 'city' ? 'city-variant-outline' : 'flag-outline'
            }
            label={area.name}
            aria-label={t('goToArea', {name: area.name})}
            isSelected={area === shownArea}
            onPress={() => onSelect(area)}
          />
        </View>
      ))}
    </ChipRow>
  );
}

const useStyles = createThemedStyles(colors => ({
  // A selected chip's tint is translucent, and the map would show through it.
  backing: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: RADII.round,
    backgroundColor: colors.card,
  },
}));
