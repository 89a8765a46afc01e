import {union, xor} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_NAME_LENGTH} from '@stublight/domain/limits';
import {Field} from '../../../components/forms/Field';
import {SuggestionChip} from '../../../components/forms/SuggestionChip';
import {TextField} from '../../../components/forms/TextField';
import {ChipGroup} from '../../../components/primitives/ChipRow';
import {useStableCallback} from '../../../components/useStableCallback';
import {selectRecentCompanions} from '../../../database/queries/suggestionQueries';
import {useDatabaseQuery} from '../../../database/useDatabaseQuery';
import {appendCompanions} from '../concertFormValues';
import {useFormField} from '../useFormField';
import type {SectionProps} from './OptionalTextFields';

const MAX_SUGGESTION_COUNT = 6;

export function CompanionsField({autoFocus}: SectionProps): ReactElement {
  const {t} = useTranslation('concertForm');
  const companions = useFormField('companions');
  const companionText = useFormField('companionText');
  const recentCompanions = useDatabaseQuery(selectRecentCompanions) ?? [];
  const toggleCompanion = useStableCallback((name: string) =>
    companions.setValue(xor(companions.value, [name])),
  );

  function addTypedCompanions(): void {
    companions.setValue(
      appendCompanions(companions.value, companionText.value),
    );
    companionText.setValue('');
  }

  return (
    <Field>
      <TextField
        label={t('sections.companions')}
        placeholder={t('companionPlaceholder')}
        icon="account-multiple-outline"
        autoFocus={autoFocus}
        autoCapitalize="words"
        submitBehavior="submit"
        maxLength={MAX_NAME_LENGTH}
        error={companions.error}
        value={companionText.value}
        onChangeText={companionText.setValue}
        onSubmitEditing={addTypedCompanions}
      />
      <ChipGroup>
        {union(
          recentCompanions.slice(0, MAX_SUGGESTION_COUNT),
          companions.value,
        ).map(name => {
          const isSelected = companions.value.includes(name);
          return (
            <SuggestionChip
              key={name}
              role="checkbox"
              icon={isSelected ? 'check' : 'plus'}
              label={name}
              isSelected={isSelected}
              onSelect={toggleCompanion}
            />
          );
        })}
      </ChipGroup>
    </Field>
  );
}
