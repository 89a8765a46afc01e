import {useState, type ReactElement, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, type TextInput} from 'react-native';
import type {VenueInput} from '@stublight/domain/concerts/concertInput';
import {MAX_NAME_LENGTH} from '@stublight/domain/limits';
import {formatVenueLocation} from '../../../components/concerts/formatVenueLocation';
import {Field, getFieldTone} from '../../../components/forms/Field';
import {TextField} from '../../../components/forms/TextField';
import {IconButton} from '../../../components/primitives/IconButton';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import {CityField} from '../../map/CityField';
import {useFormField} from '../useFormField';
import {useUncertaintyWarning} from '../useUncertaintyWarning';
import {VenueSuggestions} from '../VenueSuggestions';

export function VenueField({
  inputRef,
}: {
  inputRef: Ref<TextInput>;
}): ReactElement {
  const {t} = useTranslation('concertForm');
  const venueField = useFormField('venue');
  const venue = venueField.value;
  const messages = {
    error: venueField.error,
    warning: useUncertaintyWarning('venue', venueField),
  };
  const [isSuggesting, setIsSuggesting] = useState(false);

  function changeName(name: string): void {
    setIsSuggesting(true);
    venueField.setValue({...venue, name});
  }

  function changeLocation(nextVenue: VenueInput): void {
    setIsSuggesting(false);
    venueField.setValue(nextVenue);
  }

  function selectSuggestion(suggestion: VenueInput): void {
    Keyboard.dismiss();
    changeLocation(suggestion);
  }

  if (venue.id || venue.placeId) {
    return (
      <Field label={t('venue')} {...messages}>
        <ListCard tone={getFieldTone(messages)}>
          <ListRow
            icon="map-marker-outline"
            title={venue.name}
            subtitle={formatVenueLocation(venue)}
            trailing={
              <IconButton
                variant="plain"
                color="textSubtle"
                icon="close"
                label={t('changeVenue')}
                onPress={() => venueField.setValue({name: ''})}
                style={styles.clearButton}
              />
            }
          />
        </ListCard>
      </Field>
    );
  }

  return (
    <Field>
      <TextField
        ref={inputRef}
        label={t('venue')}
        placeholder={t('venuePlaceholder')}
        icon="map-marker-outline"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        value={venue.name}
        onFocus={() => setIsSuggesting(true)}
        onChangeText={changeName}
        {...messages}
      />
      {isSuggesting && (
        <VenueSuggestions
          text={venue.name.trim()}
          onSelect={selectSuggestion}
        />
      )}
      {Boolean(venue.name || venue.city) && (
        <CityField venue={venue} onChange={changeLocation} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  clearButton: {marginRight: -8},
});
