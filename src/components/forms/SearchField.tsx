import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_QUERY_LENGTH} from '@stublight/domain/search/parseSearchTerms';
import {IconButton} from '../primitives/IconButton';
import type {AppTextInputProps} from './AppTextInput';
import {TextField} from './TextField';

interface SearchFieldProps extends AppTextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(fieldProps: SearchFieldProps): ReactElement {
  const {t} = useTranslation(['search', 'common']);
  const {label, value, onChangeText, maxLength = MAX_QUERY_LENGTH} = fieldProps;
  return (
    <TextField
      isLabelHidden
      icon="magnify"
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={maxLength}
      warning={
        value.length >= maxLength ? t('queryAtLimit', {maxLength}) : undefined
      }
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            color="textSubtle"
            icon="close-circle"
            label={t('common:clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}
