import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {findSampleLineup} from '@stublight/domain/csvImport/mapping/findSampleLineup';
import type {MappingProps} from '../importDraft';
import {QuestionCard, RadioChips} from './QuestionCard';

const HEADLINER_ROWS = ['first', 'last'] as const;

/** Shows only if rows are grouped and no column names the headliner. */
export function HeadlinerQuestion({
  table,
  mapping,
  onMappingChange,
}: MappingProps): ReactElement | null {
  const {t} = useTranslation('csvImport', {keyPrefix: 'headliner'});
  const {columns, shouldGroupRows} = mapping;
  const sample = useMemo(
    () => findSampleLineup(table, columns),
    [table, columns],
  );
  if (!sample || !shouldGroupRows) return null;
  return (
    <QuestionCard
      question={t('question')}
      hint={t('hint', {venue: sample.venueText, date: sample.dateText})}>
      <RadioChips
        label={t('question')}
        values={HEADLINER_ROWS}
        selectedValue={mapping.headlinerRow}
        getLabel={row =>
          t(row, {artist: sample.artistTexts.at(row === 'first' ? 0 : -1)})
        }
        onSelect={headlinerRow => onMappingChange({headlinerRow})}
      />
    </QuestionCard>
  );
}
