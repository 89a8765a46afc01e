import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {MAX_NAME_LENGTH} from '@stublight/domain/limits';
import {AppTextInput} from '../../../components/forms/AppTextInput';
import {TextField} from '../../../components/forms/TextField';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {useFormField} from '../useFormField';
import {useUncertaintyWarning} from '../useUncertaintyWarning';
import type {SectionProps} from './OptionalTextFields';

const CURRENCY_INPUT_WIDTH = 72;

export function PriceAndSeatFields({autoFocus}: SectionProps): ReactElement {
  const {t} = useTranslation('concertForm');
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const priceText = useFormField('priceText');
  const currency = useFormField('currency');
  const seat = useFormField('seat');
  const priceWarning = useUncertaintyWarning('priceMinorUnits', priceText);
  const seatWarning = useUncertaintyWarning('seat', seat);
  return (
    <>
      <TextField
        label={t('price')}
        icon="tag-outline"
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
            style={[styles.currency, {width: CURRENCY_INPUT_WIDTH * fontScale}]}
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
    textAlign: 'center',
    color: colors.accentText,
    borderLeftWidth: 1,
    borderColor: colors.outline,
  },
}));
