import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Place} from '@stublight/domain/places/placeSchemas';
import {toNameKey} from '@stublight/domain/text/nameKey';
import {formatEntityName} from '../../../components/entities/formatEntityName';
import {RowCard} from '../../../components/lists/RowCard';
import {IconButton} from '../../../components/primitives/IconButton';
import {formatFullLocation} from '../formatFullLocation';
import type {MapVenue} from '../queries/selectMapData';

interface LocationSuggestionRowProps {
  venue: MapVenue;
  place: Place;
  onPress: () => void;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function LocationSuggestionRow({
  venue,
  place,
  onPress,
  onConfirm,
  onDismiss,
}: LocationSuggestionRowProps): ReactElement {
  const {t} = useTranslation('places');
  const hasOtherName =
    place.placeId !== null && toNameKey(place.name) !== toNameKey(venue.name);
  const labelValues = {
    venue: venue.name,
    place: compact([
      hasOtherName && place.name,
      formatFullLocation(place),
    ]).join(', '),
  };
  return (
    <RowCard
      title={formatEntityName(venue)}
      subtitle={t('unlocated.suggestion', labelValues)}
      onPress={onPress}>
      <IconButton
        variant="plain"
        color="textSubtle"
        icon="close"
        label={t('unlocated.dismiss', labelValues)}
        onPress={onDismiss}
      />
      <IconButton
        color="accentText"
        icon="check"
        label={t('unlocated.confirm', labelValues)}
        onPress={onConfirm}
      />
    </RowCard>
  );
}
