import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {GeneratedArtwork} from '../../../components/artwork/GeneratedArtwork';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';
import {RadioIcon} from '../../../components/primitives/RadioIcon';
import type {SettingsState} from '../../../store/settingsSlice';
import {PALETTES} from '../../../theme/colors';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {useSetting} from '../useSetting';

const MIN_OPTION_WIDTH = 80;

export function ColorSchemeOption({
  colorScheme,
}: Pick<SettingsState, 'colorScheme'>): ReactElement {
  const {t} = useTranslation('settings');
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const [selectedScheme, setSelectedScheme] = useSetting('colorScheme');
  const isSelected = colorScheme === selectedScheme;
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      tone={isSelected ? 'accent' : 'neutral'}
      onPress={() => setSelectedScheme(colorScheme)}
      style={[styles.option, {flexBasis: MIN_OPTION_WIDTH * fontScale}]}>
      <View style={[styles.preview, colorScheme === 'light' && styles.light]}>
        {colorScheme === 'system' && (
          <View style={[styles.rightHalf, styles.light]} />
        )}
        <View style={styles.artwork}>
          <GeneratedArtwork
            name="Stublight"
            family="sunset"
            paletteName="cobalt"
          />
        </View>
        <View style={styles.line} />
        <View style={[styles.line, styles.shortLine]} />
        <View style={styles.button} />
      </View>
      <AppText variant="label">{t(`appearance.${colorScheme}`)}</AppText>
      <RadioIcon isSelected={isSelected} />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {flexGrow: 1, alignItems: 'center', gap: 8, padding: 10},
  preview: {
    alignSelf: 'stretch',
    gap: 6,
    padding: 8,
    overflow: 'hidden',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: PALETTES.dark.standard.background,
  },
  light: {backgroundColor: PALETTES.light.standard.background},
  rightHalf: {position: 'absolute', top: 0, right: 0, bottom: 0, left: '50%'},
  artwork: {height: 48, overflow: 'hidden', borderRadius: 6},
  line: {
    height: 6,
    borderRadius: 3,
    backgroundColor: PALETTES.dark.standard.textSubtle,
  },
  shortLine: {width: '64%'},
  button: {
    height: 14,
    marginTop: 12,
    borderRadius: 5,
    backgroundColor: PALETTES.dark.standard.accentFill,
  },
}));
