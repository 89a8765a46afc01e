import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConcertInput} from '@stublight/domain/concerts/concertInput';
import type messages from '../../i18n/en/concertForm.json';

/** The fields of a draft that the extractor read with low confidence. */
export const UncertainFieldsContext = createContext<(keyof ConcertInput)[]>([]);

/** Returns the warning of an uncertain field until the user edits it. */
export function useUncertaintyWarning(
  field: keyof typeof messages.uncertain,
  {isEdited}: {isEdited: boolean},
): string | undefined {
  const {t} = useTranslation('concertForm');
  return useContext(UncertainFieldsContext).includes(field) && !isEdited
    ? t(`uncertain.${field}`)
    : undefined;
}
