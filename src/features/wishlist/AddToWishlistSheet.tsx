import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ArtistInput} from '@stublight/domain/concerts/concertInput';
import {SearchField} from '../../components/forms/SearchField';
import {ListCard} from '../../components/primitives/ListCard';
import {Sheet, type SheetState} from '../../components/sheets/Sheet';
import {ArtistSuggestions} from '../music/ArtistSuggestions';
import {useWishlistActions} from './useWishlistActions';

export function AddToWishlistSheet(sheetState: SheetState): ReactElement {
  const {t} = useTranslation('wishlist');
  const {addArtist} = useWishlistActions();
  const [text, setText] = useState('');
  const typedName = text.trim();

  function selectArtist(artist: ArtistInput): void {
    addArtist(artist);
    setText('');
    sheetState.onClose();
  }

  return (
    <Sheet {...sheetState} title={t('addTitle')}>
      <SearchField
        autoFocus
        autoCapitalize="words"
        label={t('artistName')}
        value={text}
        onChangeText={setText}
        enterKeyHint="done"
        onSubmitEditing={() =>
          typedName !== '' && selectArtist({name: typedName})
        }
      />
      {typedName !== '' && (
        <ListCard>
          <ArtistSuggestions text={typedName} onSelect={selectArtist} />
        </ListCard>
      )}
    </Sheet>
  );
}
