import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {findColumnIndex} from '@stublight/domain/csvImport/mapping/importMapping';
import {RATING_SCALES} from '@stublight/domain/csvImport/values/parseRating';
import type {MappingProps} from '../importDraft';
import {QuestionCard, RadioChips} from './QuestionCard';

export function RatingScaleQuestion({
  mapping,
  onMappingChange,
}: MappingProps): ReactElement | null {
  const {t} = useTranslation('csvImport', {keyPrefix: 'ratingScale'});
  if (findColumnIndex(mapping.columns, 'rating') === -1) return null;
  return (
    <QuestionCard question={t('question')} hint={t('hint')}>
      <RadioChips
        label={t('question')}
        values={RATING_SCALES}
        selectedValue={mapping.ratingScale}
        getLabel={scale => t('option', {scale})}
        onSelect={ratingScale => onMappingChange({ratingScale})}
      />
    </QuestionCard>
  );
}
