import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {VenueInput} from '@stublight/domain/concerts/concertInput';
import {MAX_NAME_LENGTH} from '@stublight/domain/limits';
import {toVenueLocation} from '@stublight/domain/places/placeConversions';
import type {Place} from '@stublight/domain/places/placeSchemas';
import {TextField} from '../../components/forms/TextField';
import {PlaceList} from './components/PlaceList';
import {formatFullLocation} from './formatFullLocation';
import {usePlaceResults} from './usePlaceResults';

const MAX_SUGGESTION_COUNT = 4;

interface CityFieldProps {
  venue: VenueInput;
  onChange: (venue: VenueInput) => void;
}

/** The city of a typed venue. A suggestion locates it at once; typed text is located later. */
export function CityField({venue, onChange}: CityFieldProps): ReactElement {
  const {t} = useTranslation('places');
  const {name, city = '', region, country} = venue;
  const [isSuggesting, setIsSuggesting] = useState(false);
  const {places} = usePlaceResults(isSuggesting ? city : '', 'city');

  function changeCity(text: string): void {
    setIsSuggesting(true);
    onChange({name, city: text});
  }

  function selectCity(place: Place): void {
    Keyboard.dismiss();
    setIsSuggesting(false);
    onChange({name, ...toVenueLocation(place)});
  }

  return (
    <>
      <TextField
        isLabelHidden
        label={t('city')}
        placeholder={t('city')}
        hint={formatFullLocation({region, country}) || undefined}
        icon="city-variant-outline"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        value={city}
        onChangeText={changeCity}
        onSubmitEditing={() => setIsSuggesting(false)}
      />
      {places.length > 0 && (
        <PlaceList
          places={places.slice(0, MAX_SUGGESTION_COUNT)}
          onSelect={selectCity}
        />
      )}
    </>
  );
}
