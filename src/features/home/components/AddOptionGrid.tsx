import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';
import {IconTile} from '../../../components/primitives/IconTile';

const MIN_WIDE_OPTION_WIDTH = 160;

const ADD_OPTIONS = [
  {route: 'AddConcert', icon: 'plus', tone: 'accent'},
  {route: 'Describe', icon: 'text-box-edit-outline', tone: 'neutral'},
  {route: 'Scan', icon: 'line-scan', tone: 'neutral'},
  {route: 'Import', icon: 'file-table-outline', tone: 'neutral'},
] as const;

type AddRoute = (typeof ADD_OPTIONS)[number]['route'];

export function AddOptionGrid({
  isTall = false,
  onSelect,
}: {
  /** Puts each icon above its text, for a screen that holds little else. */
  isTall?: boolean;
  onSelect: (route: AddRoute) => void;
}): ReactElement {
  const {t} = useTranslation('home');
  const {fontScale} = useWindowDimensions();
  const minWidth = MIN_WIDE_OPTION_WIDTH * Math.min(fontScale, 2);
  return (
    <View style={styles.grid}>
      {ADD_OPTIONS.map(({route, icon, tone}) => (
        <Card
          key={route}
          tone={tone}
          onPress={() => onSelect(route)}
          style={[
            styles.option,
            isTall ? styles.tallOption : [styles.wideOption, {minWidth}],
          ]}>
          <IconTile icon={icon} tone={tone} isFilled={tone === 'accent'} />
          <View style={styles.text}>
            <AppText variant="cardTitle">
              {t(`addOptions.${route}.title`)}
            </AppText>
            <AppText variant="caption" color="textSubtle">
              {t(`addOptions.${route}.subtitle`)}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  option: {flexGrow: 1, flexBasis: '40%'},
  tallOption: {gap: 16, padding: 16},
  wideOption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 11,
    paddingRight: 4,
  },
  text: {flexShrink: 1},
});
