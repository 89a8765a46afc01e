import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_NAME_LENGTH} from '@stublight/domain/limits';
import {AppTextInput} from '../../../components/forms/AppTextInput';
import {TextField} from '../../../components/forms/TextField';
import {useHasLargeText} from '../../../components/layout/useHasLargeText';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {useFormField} from '../useFormField';
import {useUncertaintyWarning} from '../useUncertaintyWarning';
import type {SectionProps} from './OptionalTextFields';

export function PriceAndSeatFields({autoFocus}: SectionProps): ReactElement {
  const {t} = useTranslation('concertForm');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const priceText = useFormField('priceText');
  const currency = useFormField('currency');
  const seat = useFormField('seat');
  const priceWarning = useUncertaintyWarning('priceMinorUnits', priceText);
  const seatWarning = useUncertaintyWarning('seat', seat);
  return (
    <>
      <TextField
        label={t('price')}
        icon={hasLargeText ? undefined : 'tag-outline'}
        inputMode="decimal"
        autoFocus={autoFocus}
        error={priceText.error}
        warning={priceWarning}
        value={priceText.value}
        onChangeText={priceText.setValue}
        trailing={
          <AppTextInput
            aria-label={t('currency')}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
            maxLength={3}
            value={currency.value}
            onChangeText={currency.setValue}
            style={[styles.currency, hasLargeText && styles.wideCurrency]}
          />
        }
      />
      <TextField
        label={t('seat')}
        placeholder={t('seatPlaceholder')}
        icon="seat-outline"
        maxLength={MAX_NAME_LENGTH}
        warning={seatWarning}
        value={seat.value}
        onChangeText={seat.setValue}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  currency: {
    width: 72,
    textAlign: 'center',
    color: colors.accentText,
    borderLeftWidth: 1,
    borderColor: colors.outline,
  },
  wideCurrency: {width: 100},
}));
