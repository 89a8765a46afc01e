import {memo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MIN_TOUCH_SIZE, SCREEN_GUTTER} from '../../theme/metrics';
import {AppText} from '../primitives/AppText';
import {IconButton} from '../primitives/IconButton';
import {useAppNavigation} from '../useAppNavigation';
import {useHardwareBack} from '../useHardwareBack';
import {useHasLargeText} from './useHasLargeText';

export interface ScreenHeaderProps {
  title: string;
  backButton?: 'back' | 'close';
  /** Replaces `navigation.goBack`, for Android's back button too. */
  onBack?: () => void;
  headerAction?: ReactNode;
}

export const ScreenHeader = memo(function ScreenHeader({
  title,
  backButton = 'back',
  onBack,
  headerAction,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  useHardwareBack(onBack);
  return (
    <View style={[styles.header, {marginTop: insets.top}]}>
      <IconButton
        icon={backButton === 'back' ? 'chevron-left' : 'close'}
        label={t(backButton)}
        onPress={onBack ?? navigation.goBack}
      />
      <AppText
        role="heading"
        variant="header"
        align="center"
        numberOfLines={hasLargeText ? 3 : 1}
        style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>{headerAction}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_GUTTER,
  },
  title: {flex: 1},
  action: {minWidth: MIN_TOUCH_SIZE},
});
