import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LogSheet} from '@stublight/domain/csvImport/formats/logSheet';
import type {ImportDraft} from '../importDraft';
import {QuestionCard, RadioChips} from './QuestionCard';

interface SheetQuestionProps {
  draft: ImportDraft;
  onSelect: (sheet: LogSheet | undefined) => void;
}

/** Shows only for a workbook with several sheets. */
export function SheetQuestion({
  draft,
  onSelect,
}: SheetQuestionProps): ReactElement | null {
  const {t} = useTranslation('csvImport', {keyPrefix: 'sheet'});
  const {sheets} = draft.file;
  if (sheets.length < 2) return null;
  return (
    <QuestionCard question={t('question')} hint={t('hint')}>
      <RadioChips
        label={t('question')}
        values={[...sheets.keys()]}
        selectedValue={sheets.indexOf(draft.sheet)}
        getLabel={index => sheets[index]?.name ?? ''}
        onSelect={index => onSelect(sheets[index])}
      />
    </QuestionCard>
  );
}
