import {compact, uniq} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {isCurrencyCode} from '@stublight/domain/money/currencies';
import {TextField} from '../../../components/forms/TextField';
import {AppText} from '../../../components/primitives/AppText';
import {Chip} from '../../../components/primitives/Chip';
import {ChipGroup} from '../../../components/primitives/ChipRow';
import {usePlatform} from '../../../platform/PlatformContext';
import {useSetting} from '../useSetting';

const COMMON_CURRENCIES = [
  'USD',
  'EUR',
  'GBP',
  'CAD',
  'AUD',
  'JPY',
  'MXN',
  'BRL',
  'CHF',
  'SEK',
];

function CurrencyCodeField({
  onSelect,
}: {
  onSelect: (currency: string) => void;
}): ReactElement {
  const {t} = useTranslation('settings', {keyPrefix: 'units'});
  const [codeText, setCodeText] = useState('');

  function changeCodeText(text: string): void {
    if (!isCurrencyCode(text.toUpperCase())) return setCodeText(text);
    onSelect(text.toUpperCase());
    setCodeText('');
    Keyboard.dismiss();
  }

  return (
    <TextField
      label={t('otherCurrency')}
      placeholder={t('otherCurrencyPlaceholder')}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={3}
      value={codeText}
      error={codeText.length === 3 ? t('unknownCurrency') : undefined}
      onChangeText={changeCodeText}
    />
  );
}

export function CurrencyPicker(): ReactElement {
  const {t} = useTranslation('settings', {keyPrefix: 'units'});
  const {deviceInfo} = usePlatform();
  const [currency, setCurrency] = useSetting('currency');

  return (
    <>
      <AppText variant="caption" color="textSubtle">
        {t('currencyHint')}
      </AppText>
      <View role="radiogroup" aria-label={t('currency')}>
        <ChipGroup>
          <Chip
            role="radio"
            label={t('automaticCurrency', {currency: deviceInfo.currency})}
            isSelected={currency === null}
            onPress={() => setCurrency(null)}
          />
          {uniq(compact([...COMMON_CURRENCIES, currency])).map(code => (
            <Chip
              key={code}
              role="radio"
              label={code}
              isSelected={code === currency}
              onPress={() => setCurrency(code)}
            />
          ))}
        </ChipGroup>
      </View>
      <CurrencyCodeField onSelect={setCurrency} />
    </>
  );
}
