import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/primitives/AppText';
import {Icon} from '../../components/primitives/Icon';

/** The app's name at the foot of a shared image. */
export function BrandMark(): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.mark}>
      <Icon name="ticket-confirmation" size={18} color="emphasis" />
      <AppText variant="label">{t('appName')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
