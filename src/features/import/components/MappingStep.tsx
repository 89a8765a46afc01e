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
  type TableChoices,
} from '../importDraft';
import {formatFileError} from '../importMessages';
import {ColumnList} from './ColumnList';
import {CurrencyQuestion} from './CurrencyQuestion';
import {DateOrderQuestion} from './DateOrderQuestion';
import {FixedValueFields} from './FixedValueFields';
import {HeadlinerQuestion} from './HeadlinerQuestion';
import {RatingScaleQuestion} from './RatingScaleQuestion';
import {SheetQuestion} from './SheetQuestion';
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
  const {file, sheet, table, mapping} = draft;
  const mappingError = findMappingError(mapping);
  const mappingProps: MappingProps = {
    table,
    mapping,
    onMappingChange: changes =>
      onDraftChange({...draft, mapping: {...mapping, ...changes}}),
  };

  function changeTable(choices: TableChoices): void {
    try {
      onDraftChange(createImportDraft(file, mapping.currency, choices));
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
          fileName: file.sheets.length > 1 ? `“${sheet.name}”` : file.fileName,
          count: table.rows.length,
        })}
      />
      <SheetQuestion
        draft={draft}
        onSelect={otherSheet => changeTable({sheet: otherSheet})}
      />
      {mapping.isGuessed && (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          message={t('guessed')}
        />
      )}
      <FixedValueFields {...mappingProps} />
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
        {!sheet.headers && (
          <SwitchRow
            title={t('hasHeader')}
            subtitle={t('hasHeaderHint')}
            value={table.hasHeader}
            onValueChange={hasHeader => changeTable({sheet, hasHeader})}
          />
        )}
      </ListCard>
    </StepScreen>
  );
}
