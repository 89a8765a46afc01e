import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {findMappingError} from '@stublight/domain/csvImport/mapping/importMapping';
import {Notice} from '../../../components/feedback/Notice';
import {useShowToast} from '../../../components/feedback/ToastProvider';
import {SwitchRow} from '../../../components/forms/SwitchRow';
import {Button} from '../../../components/primitives/Button';
import {ListCard} from '../../../components/primitives/ListCard';
import {Separator} from '../../../components/primitives/Separator';
import {
  createImportDraft,
  type DraftProps,
  type MappingProps,
} from '../importDraft';
import {formatFileError} from '../importMessages';
import {ColumnList} from './ColumnList';
import {CurrencyQuestion} from './CurrencyQuestion';
import {DateOrderQuestion} from './DateOrderQuestion';
import {HeadlinerQuestion} from './HeadlinerQuestion';
import {RatingScaleQuestion} from './RatingScaleQuestion';
import {StatusQuestion} from './StatusQuestion';
import {ImportStepTitle, StepScreen} from './StepScreen';

interface MappingStepProps extends DraftProps {
  onBack: () => void;
  onContinue: () => void;
}

export function MappingStep({
  draft,
  onDraftChange,
  onBack,
  onContinue,
}: MappingStepProps): ReactElement {
  const {t} = useTranslation('csvImport', {keyPrefix: 'mapping'});
  const showToast = useShowToast();
  const {file, table, mapping} = draft;
  const mappingError = findMappingError(mapping);
  const mappingProps: MappingProps = {
    table,
    mapping,
    onMappingChange: changes =>
      onDraftChange({...draft, mapping: {...mapping, ...changes}}),
  };

  function setHasHeader(hasHeader: boolean): void {
    try {
      onDraftChange(createImportDraft(file, mapping.currency, hasHeader));
    } catch (error) {
      showToast({message: formatFileError(error)});
    }
  }

  return (
    <StepScreen
      step="mapping"
      onBack={onBack}
      actions={
        <>
          {mappingError && (
            <Notice tone="warning" message={formatFileError(mappingError)} />
          )}
          <Button
            label={t('action')}
            disabled={mappingError !== null}
            onPress={onContinue}
          />
        </>
      }>
      <ImportStepTitle
        step="mapping"
        description={t('description', {
          fileName: file.fileName,
          count: table.rows.length,
        })}
      />
      <DateOrderQuestion {...mappingProps} />
      <HeadlinerQuestion {...mappingProps} />
      <Separator label={t('columns')} />
      <ColumnList {...mappingProps} />
      <Separator label={t('details')} />
      <CurrencyQuestion {...mappingProps} />
      <RatingScaleQuestion {...mappingProps} />
      <StatusQuestion {...mappingProps} />
      <ListCard>
        <SwitchRow
          title={t('groupRows')}
          subtitle={t('groupRowsHint')}
          value={mapping.shouldGroupRows}
          onValueChange={shouldGroupRows =>
            mappingProps.onMappingChange({shouldGroupRows})
          }
        />
        <SwitchRow
          title={t('hasHeader')}
          subtitle={t('hasHeaderHint')}
          value={table.hasHeader}
          onValueChange={setHasHeader}
        />
      </ListCard>
    </StepScreen>
  );
}
