import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import type {ArtistInput} from '@stublight/domain/concerts/concertInput';
import {MAX_NAME_LENGTH} from '@stublight/domain/limits';
import {AppTextInput} from '../../../components/forms/AppTextInput';
import {Icon} from '../../../components/primitives/Icon';
import {IconButton} from '../../../components/primitives/IconButton';
import {useTheme} from '../../../theme/ThemeContext';
import {ArtistSuggestions} from '../../music/ArtistSuggestions';
import {useFormField} from '../useFormField';

interface AddArtistRowProps {
  autoFocus: boolean;
  onAdd: (artist: ArtistInput) => void;
  onPasteLineup: () => void;
}

/** Subscribes to the typed text, so that a keystroke re-renders no row of the lineup. */
export function AddArtistRow({
  autoFocus,
  onAdd,
  onPasteLineup,
}: AddArtistRowProps): ReactElement {
  const {t} = useTranslation('concertForm');
  const {colors} = useTheme();
  const {value: text, setValue: setText} = useFormField('artistText');
  const typedName = text.trim();

  function addArtist(artist: ArtistInput): void {
    onAdd(artist);
    setText('');
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.icon}>
          <Icon name="plus" size={22} color="accentText" />
        </View>
        <AppTextInput
          aria-label={t('addArtist')}
          placeholder={t('addArtist')}
          placeholderTextColor={colors.accentText}
          autoFocus={autoFocus}
          autoCapitalize="words"
          autoCorrect={false}
          submitBehavior="submit"
          maxLength={MAX_NAME_LENGTH}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() =>
            typedName === '' ? Keyboard.dismiss() : addArtist({name: typedName})
          }
        />
        <IconButton
          variant="plain"
          color="textSubtle"
          icon="clipboard-list-outline"
          label={t('pasteLineup')}
          onPress={onPasteLineup}
          style={styles.pasteButton}
        />
      </View>
      {typedName !== '' && (
        <>
          <Divider />
          <ArtistSuggestions text={typedName} onSelect={addArtist} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  icon: {width: 36, alignItems: 'center'},
  pasteButton: {marginRight: -8},
});
