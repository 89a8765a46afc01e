import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {VenueInput} from '@stublight/domain/concerts/concertInput';
import {MAX_NAME_LENGTH} from '@stublight/domain/limits';
import {removeUnstorableCharacters} from '@stublight/domain/text/storableText';
import {SearchField} from '../../../components/forms/SearchField';
import {Button} from '../../../components/primitives/Button';
import {VenueSuggestions} from '../../concertForm/VenueSuggestions';
import {CityField} from '../../map/CityField';

export function VenuePicker({
  onSelect,
}: {
  onSelect: (venue: VenueInput) => void;
}): ReactElement {
  const {t} = useTranslation(['bulkEdit', 'search']);
  const [venue, setVenue] = useState<VenueInput>({name: ''});
  const name = removeUnstorableCharacters(venue.name).trim();
  return (
    <>
      <SearchField
        label={t('venueName')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={venue.name}
        onChangeText={text => setVenue({...venue, name: text})}
      />
      <VenueSuggestions text={name} onSelect={onSelect} />
      {name !== '' && (
        <>
          <CityField venue={venue} onChange={setVenue} />
          <Button
            variant="tinted"
            icon="plus"
            label={t('search:names.use', {name})}
            onPress={() => onSelect({...venue, name})}
          />
        </>
      )}
    </>
  );
}
