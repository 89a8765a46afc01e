import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {ScrollScreen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {ListCard} from '../../components/primitives/ListCard';
import {ListRow} from '../../components/primitives/ListRow';
import {ColorSchemeOption} from './components/ColorSchemeOption';
import {useSetting} from './useSetting';

export function AppearanceSettingsScreen(): ReactElement {
  const {t} = useTranslation('settings', {keyPrefix: 'appearance'});
  const [isHighContrast, setIsHighContrast] = useSetting(
    'isHighContrastForced',
  );
  return (
    <ScrollScreen title={t('title')}>
      <Section icon="palette-outline" title={t('theme')}>
        <View role="radiogroup" aria-label={t('theme')} style={styles.options}>
          <ColorSchemeOption colorScheme="system" />
          <ColorSchemeOption colorScheme="dark" />
          <ColorSchemeOption colorScheme="light" />
        </View>
      </Section>
      <Section icon="human" title={t('accessibility')}>
        <ListCard>
          <SwitchRow
            icon="contrast-circle"
            title={t('highContrast.title')}
            subtitle={t('highContrast.subtitle')}
            value={isHighContrast}
            onValueChange={setIsHighContrast}
          />
          <ListRow
            icon="format-size"
            title={t('textSize.title')}
            subtitle={t('textSize.subtitle')}
          />
        </ListCard>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
});
