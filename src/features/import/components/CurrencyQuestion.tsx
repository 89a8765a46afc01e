import {uniq} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {findColumnIndex} from '@stublight/domain/csvImport/mapping/importMapping';
import {COMMON_CURRENCIES} from '@stublight/domain/money/parsePrice';
import {SelectButton} from '../../../components/forms/SelectButton';
import {Button} from '../../../components/primitives/Button';
import {Sheet} from '../../../components/sheets/Sheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {useDefaultCurrency} from '../../../store/hooks';
import type {MappingProps} from '../importDraft';
import {OptionPicker} from './OptionPicker';
import {QuestionCard} from './QuestionCard';

export function CurrencyQuestion({
  mapping,
  onMappingChange,
}: MappingProps): ReactElement | null {
  const {t} = useTranslation(['csvImport', 'common']);
  const defaultCurrency = useDefaultCurrency();
  const [sheet, openSheet] = useSheet();
  if (findColumnIndex(mapping.columns, 'price') === -1) return null;
  return (
    <QuestionCard question={t('currency.question')} hint={t('currency.hint')}>
      <SelectButton
        icon="cash"
        label={t('fields.currency')}
        value={mapping.currency}
        onPress={openSheet}
      />
      <Sheet
        {...sheet}
        title={t('currency.question')}
        footer={<Button label={t('common:done')} onPress={sheet.onClose} />}>
        <OptionPicker
          label={t('fields.currency')}
          values={uniq([
            ...COMMON_CURRENCIES,
            defaultCurrency,
            mapping.currency,
          ]).sort()}
          selectedValue={mapping.currency}
          getLabel={String}
          onSelect={currency => onMappingChange({currency})}
        />
      </Sheet>
    </QuestionCard>
  );
}
