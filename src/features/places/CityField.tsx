// PLACEHOLDER
import type {ReactElement} from 'react';
import {TextField} from '../../components/forms/TextField';
import type {VenueInput} from '@stublight/domain/concerts/concertInput';

interface CityFieldProps {
  venue: VenueInput;
  onChange: (venue: VenueInput) => void;
}

/** The city of a typed venue. */
export function CityField({venue, onChange}: CityFieldProps): ReactElement {
  return (
    <TextField
      isLabelHidden
      label="City"
      placeholder="City"
      icon="city-variant-outline"
      maxLength={200}
      value={venue.city ?? ''}
      onChangeText={city => onChange({name: venue.name, city})}
    />
  );
}
