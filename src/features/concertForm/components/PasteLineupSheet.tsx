import {difference, xor} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {parseLineupText} from '@stublight/domain/concerts/parseLineupText';
import {MAX_LINEUP_SIZE} from '@stublight/domain/limits';
import {Field} from '../../../components/forms/Field';
import {SuggestionChip} from '../../../components/forms/SuggestionChip';
import {TextField} from '../../../components/forms/TextField';
import {Button} from '../../../components/primitives/Button';
import {ChipGroup} from '../../../components/primitives/ChipRow';
import {Sheet, type SheetState} from '../../../components/sheets/Sheet';
import {useStableCallback} from '../../../components/useStableCallback';

export function PasteLineupSheet({
  onAdd,
  ...sheetState
}: SheetState & {onAdd: (names: string[]) => void}): ReactElement {
  const {t} = useTranslation('concertForm');
  const [text, setText] = useState('');
  const [excludedNames, setExcludedNames] = useState<string[]>([]);
  const readNames = parseLineupText(text);
  const names = difference(readNames, excludedNames);
  const toggleName = useStableCallback((name: string) =>
    setExcludedNames(xor(excludedNames, [name])),
  );

  function addNames(): void {
    onAdd(names);
    setText('');
    setExcludedNames([]);
    sheetState.onClose();
  }

  return (
    <Sheet
      {...sheetState}
      title={t('pasteLineup')}
      subtitle={t('pasteLineupHint')}
      footer={
        <Button
          label={t('addArtists', {count: names.length})}
          disabled={names.length === 0}
          onPress={addNames}
        />
      }>
      <TextField
        isLabelHidden
        multiline
        autoCorrect={false}
        label={t('lineupText')}
        placeholder={t('lineupText')}
        value={text}
        style={styles.input}
        onChangeText={setText}
      />
      {readNames.length > 0 && (
        <Field label={t('lineupPreview')}>
          <ChipGroup>
            {readNames.slice(0, MAX_LINEUP_SIZE).map(name => (
              <SuggestionChip
                key={name}
                role="checkbox"
                icon={names.includes(name) ? 'check' : 'plus'}
                label={name}
                isSelected={names.includes(name)}
                onSelect={toggleName}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: {maxHeight: 140},
});
