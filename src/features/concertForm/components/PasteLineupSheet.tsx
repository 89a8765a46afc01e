import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {parseLineupText} from '@stublight/domain/concerts/parseLineupText';
import {TextField} from '../../../components/forms/TextField';
import {Button} from '../../../components/primitives/Button';
import {Sheet, type SheetState} from '../../../components/sheets/Sheet';

export function PasteLineupSheet({
  onAdd,
  ...sheetState
}: SheetState & {onAdd: (names: string[]) => void}): ReactElement {
  const {t} = useTranslation('concertForm');
  const [text, setText] = useState('');
  const names = parseLineupText(text);

  function addNames(): void {
    onAdd(names);
    setText('');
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
        onChangeText={setText}
      />
    </Sheet>
  );
}
