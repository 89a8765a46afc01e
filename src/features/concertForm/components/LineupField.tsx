import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import type {
  ArtistInput,
  LineupEntryInput,
} from '@stublight/domain/concerts/concertInput';
import {MAX_NAME_LENGTH} from '@stublight/domain/limits';
import {AppTextInput} from '../../../components/forms/AppTextInput';
import {Field, getFieldTone} from '../../../components/forms/Field';
import {Icon} from '../../../components/primitives/Icon';
import {IconButton} from '../../../components/primitives/IconButton';
import {ListCard} from '../../../components/primitives/ListCard';
import {useSheet} from '../../../components/sheets/useSheet';
import {useTheme} from '../../../theme/ThemeContext';
import {ArtistSuggestions} from '../../music/ArtistSuggestions';
import {appendArtists, setOnlyHeadliner} from '../lineupEdits';
import {useFormField} from '../useFormField';
import {useFormStatus} from '../useFormStatus';
import {useUncertaintyWarning} from '../useUncertaintyWarning';
import {LineupEntryRow} from './LineupEntryRow';
import {PasteLineupSheet} from './PasteLineupSheet';

export function LineupField({
  concertId,
  onFirstArtistAdded,
}: {
  concertId: string | undefined;
  onFirstArtistAdded: () => void;
}): ReactElement {
  const {t} = useTranslation('concertForm');
  const {colors} = useTheme();
  const lineup = useFormField('lineup');
  const artistText = useFormField('artistText');
  const [pasteSheet, openPasteSheet] = useSheet();
  const canMissArtists =
    useFormStatus() === 'attended' && lineup.value.length > 1;
  const typedName = artistText.value.trim();
  const messages = {
    error:
      typedName === '' || lineup.value.length > 0 ? lineup.error : undefined,
    warning: useUncertaintyWarning('lineup', lineup),
  };

  function addArtist(artist: ArtistInput): void {
    lineup.setValue(appendArtists(lineup.value, [artist]));
    artistText.setValue('');
    if (lineup.value.length === 0) onFirstArtistAdded();
  }

  /** Null removes the entry. */
  function replaceEntry(
    entryIndex: number,
    replacement: LineupEntryInput | null,
  ): void {
    lineup.setValue(
      lineup.value.flatMap((entry, index) =>
        index === entryIndex ? (replacement ?? []) : entry,
      ),
    );
  }

  return (
    <Field label={t('artists')} {...messages}>
      <ListCard tone={getFieldTone(messages)}>
        {lineup.value.map((entry, index) => (
          <LineupEntryRow
            key={index}
            concertId={concertId}
            entry={entry}
            otherEntries={lineup.value.filter(other => other !== entry)}
            canBeMissed={canMissArtists}
            onChange={replacement => replaceEntry(index, replacement)}
            onMakeHeadliner={() =>
              lineup.setValue(setOnlyHeadliner(lineup.value, index))
            }
            onRemove={() => replaceEntry(index, null)}
          />
        ))}
        <View style={styles.inputRow}>
          <View style={styles.inputIcon}>
            <Icon name="plus" size={22} color="accentText" />
          </View>
          <AppTextInput
            aria-label={t('addArtist')}
            placeholder={t('addArtist')}
            placeholderTextColor={colors.accentText}
            autoFocus={lineup.value.length === 0}
            autoCapitalize="words"
            autoCorrect={false}
            submitBehavior="submit"
            maxLength={MAX_NAME_LENGTH}
            value={artistText.value}
            onChangeText={artistText.setValue}
            onSubmitEditing={() =>
              typedName === ''
                ? Keyboard.dismiss()
                : addArtist({name: typedName})
            }
          />
          <IconButton
            variant="plain"
            color="textSubtle"
            icon="clipboard-list-outline"
            label={t('pasteLineup')}
            onPress={openPasteSheet}
            style={styles.pasteButton}
          />
        </View>
        {typedName !== '' && (
          <ArtistSuggestions text={typedName} onSelect={addArtist} />
        )}
      </ListCard>
      <PasteLineupSheet
        {...pasteSheet}
        onAdd={names =>
          lineup.setValue(
            appendArtists(
              lineup.value,
              names.map(name => ({name})),
            ),
          )
        }
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  inputRow: {flexDirection: 'row', alignItems: 'center', gap: 12},
  inputIcon: {width: 36, alignItems: 'center'},
  pasteButton: {marginRight: -8},
});
