import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_QUESTION_LENGTH} from '@stublight/domain/assistant/historyQuery';
import {TextField} from '../../../components/forms/TextField';
import {Chip} from '../../../components/primitives/Chip';
import {ChipRow} from '../../../components/primitives/ChipRow';
import {IconButton} from '../../../components/primitives/IconButton';

interface ChatComposerProps {
  text: string;
  suggestions: string[];
  canAsk: boolean;
  onChangeText: (text: string) => void;
  onAsk: (question: string) => void;
}

export function ChatComposer({
  text,
  suggestions,
  canAsk,
  onChangeText,
  onAsk,
}: ChatComposerProps): ReactElement {
  const {t} = useTranslation('chat');
  const question = text.trim();
  const canSend = canAsk && question !== '';
  return (
    <>
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => canAsk && onAsk(suggestion)}
            />
          ))}
        </ChipRow>
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            isLabelHidden
            label={t('inputLabel')}
            placeholder={t('inputLabel')}
            value={text}
            maxLength={MAX_QUESTION_LENGTH}
            enterKeyHint="send"
            onChangeText={onChangeText}
            onSubmitEditing={() => canSend && onAsk(question)}
          />
        </View>
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('send')}
          disabled={!canSend}
          onPress={() => onAsk(question)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  field: {flex: 1},
});
