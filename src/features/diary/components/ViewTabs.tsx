import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import {Icon, type IconName} from '../../../components/primitives/Icon';
import {Touchable} from '../../../components/primitives/Touchable';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {MIN_TOUCH_SIZE, RADII} from '../../../theme/metrics';
import type {DiaryView} from '../diaryItems';

const TABS: [DiaryView, IconName][] = [
  ['list', 'format-list-bulleted'],
  ['stubs', 'ticket-confirmation-outline'],
  ['photos', 'image-multiple-outline'],
];

interface ViewTabsProps {
  view: DiaryView;
  onSelect: (view: DiaryView) => void;
}

export function ViewTabs({view, onSelect}: ViewTabsProps): ReactElement {
  const {t} = useTranslation('diary');
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map(([tabView, icon]) => {
        const isSelected = tabView === view;
        const color = isSelected ? 'accentText' : 'textSubtle';
        return (
          <Touchable
            key={tabView}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(tabView)}
            style={styles.tab}>
            {isSelected && <View style={styles.indicator} />}
            {!isNarrow && <Icon name={icon} size={17} color={color} />}
            <AppText variant="label" color={color} maxFontSizeMultiplier={1.5}>
              {t(`views.${tabView}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tabs: {
    flexDirection: 'row',
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  indicator: {
    position: 'absolute',
    inset: 3,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.accentOutline,
    backgroundColor: colors.accentTint,
  },
}));
