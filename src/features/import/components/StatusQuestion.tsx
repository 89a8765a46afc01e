import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {findColumnIndex} from '@stublight/domain/csvImport/mapping/importMapping';
import {IMPORT_STATUSES} from '@stublight/domain/csvImport/values/parseStatus';
import {Field} from '../../../components/forms/Field';
import type {MappingProps} from '../importDraft';
import {abbreviateCell} from '../importMessages';
import {QuestionCard, RadioChips} from './QuestionCard';

/** A column with more distinct values is free text. Its rarer values get warnings in the preview. */
const MAX_LISTED_VALUE_COUNT = 20;

export function StatusQuestion({
  mapping,
  onMappingChange,
}: MappingProps): ReactElement | null {
  const {t} = useTranslation(['csvImport', 'common']);
  const {columns, statusesByValue} = mapping;
  if (findColumnIndex(columns, 'status') === -1) return null;
  return (
    <QuestionCard question={t('status.question')} hint={t('status.hint')}>
      {[...statusesByValue]
        .slice(0, MAX_LISTED_VALUE_COUNT)
        .map(([value, selectedStatus]) => {
          const label = abbreviateCell(value) || t('status.blank');
          return (
            <Field key={value} label={label}>
              <RadioChips
                label={label}
                values={IMPORT_STATUSES}
                selectedValue={selectedStatus}
                getLabel={status => t(`common:status.${status}`)}
                onSelect={status =>
                  onMappingChange({
                    statusesByValue: new Map(statusesByValue).set(
                      value,
                      status,
                    ),
                  })
                }
              />
            </Field>
          );
        })}
    </QuestionCard>
  );
}
