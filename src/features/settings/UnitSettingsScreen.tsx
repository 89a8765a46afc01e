import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FormScreen} from '../../components/forms/FormScreen';
import {Section} from '../../components/layout/Section';
import {ListCard} from '../../components/primitives/ListCard';
import {ListRow} from '../../components/primitives/ListRow';
import {RadioIcon} from '../../components/primitives/RadioIcon';
import {CurrencyPicker} from './components/CurrencyPicker';
import {useSetting} from './useSetting';

const UNIT_OPTIONS = [
  {name: 'automatic', value: null},
  {name: 'metric', value: 'metric'},
  {name: 'imperial', value: 'imperial'},
] as const;

export function UnitSettingsScreen(): ReactElement {
  const {t} = useTranslation('settings', {keyPrefix: 'units'});
  const [units, setUnits] = useSetting('units');
  return (
    <FormScreen title={t('title')}>
      <Section icon="thermometer" title={t('units')}>
        <View role="radiogroup" aria-label={t('units')}>
          <ListCard>
            {UNIT_OPTIONS.map(({name, value}) => (
              <ListRow
                key={name}
                role="radio"
                aria-checked={value === units}
                title={t(`${name}.title`)}
                subtitle={t(`${name}.subtitle`)}
                trailing={<RadioIcon isSelected={value === units} />}
                onPress={() => setUnits(value)}
              />
            ))}
          </ListCard>
        </View>
      </Section>
      <Section icon="cash-multiple" title={t('currency')}>
        <CurrencyPicker />
      </Section>
    </FormScreen>
  );
}
