import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  MAX_COMPANION_COUNT,
  MAX_LINEUP_SIZE,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_YEARS_AHEAD,
  MIN_CONCERT_YEAR,
} from '@stublight/domain/limits';
import type {ConcertFormValues} from './concertFormValues';
import type {FormErrorCode} from './validateConcertForm';

const MESSAGE_LIMITS = {
  MAX_COMPANION_COUNT,
  MAX_LINEUP_SIZE,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_YEARS_AHEAD,
  MIN_CONCERT_YEAR,
};

interface FormField<Value> {
  value: Value;
  setValue: (value: Value) => void;
  isEdited: boolean;
  error: string | undefined;
}

export function useFormField<Name extends keyof ConcertFormValues>(
  name: Name,
): FormField<ConcertFormValues[Name]> {
  const {t} = useTranslation('concertForm');
  const {field, fieldState} = useController({name});
  const errorCode = fieldState.error?.type as FormErrorCode | undefined;
  return {
    value: field.value,
    setValue: field.onChange,
    isEdited: fieldState.isDirty,
    error: errorCode && t(`errors.${errorCode}`, MESSAGE_LIMITS),
  };
}
