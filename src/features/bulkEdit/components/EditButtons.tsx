import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {NAME_FIELD_ICONS} from '../../../components/forms/NamePicker';
import {useHasLargeText} from '../../../components/layout/useHasLargeText';
import {AppText} from '../../../components/primitives/AppText';
import type {IconName} from '../../../components/primitives/Icon';
import {IconTile} from '../../../components/primitives/IconTile';
import {Touchable} from '../../../components/primitives/Touchable';
import {MIN_TOUCH_SIZE, SCREEN_GUTTER} from '../../../theme/metrics';
import type {BulkEdit} from '../applyBulkEdit';

const BUTTONS: {kind: BulkEdit['kind']; icon: IconName}[] = [
  {kind: 'status', icon: 'check-circle-outline'},
  {kind: 'festivalName', icon: NAME_FIELD_ICONS.festivalName},
  {kind: 'tourName', icon: NAME_FIELD_ICONS.tourName},
  {kind: 'venue', icon: 'map-marker-outline'},
  {kind: 'companion', icon: 'account-plus-outline'},
  {kind: 'deletion', icon: 'trash-can-outline'},
];

export function EditButtons({
  onPress,
}: {
  onPress: (kind: BulkEdit['kind']) => void;
}): ReactElement {
  const {t} = useTranslation('bulkEdit');
  const hasLargeText = useHasLargeText();
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={t('toolbar')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.row, hasLargeText && styles.spacedRow]}>
      {BUTTONS.map(({kind, icon}) => (
        <Touchable
          key={kind}
          onPress={() => onPress(kind)}
          style={styles.button}>
          <IconTile
            icon={icon}
            tone={kind === 'deletion' ? 'error' : 'accent'}
          />
          <AppText variant="caption">{t(`button.${kind}`)}</AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, marginHorizontal: -SCREEN_GUTTER},
  row: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_GUTTER,
  },
  spacedRow: {gap: 10},
  button: {minWidth: MIN_TOUCH_SIZE, alignItems: 'center', gap: 4},
});
