import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../../components/feedback/useAnnouncement';
import {AppText} from '../../../components/primitives/AppText';
import {Icon} from '../../../components/primitives/Icon';
import {IconButton} from '../../../components/primitives/IconButton';
import {Touchable} from '../../../components/primitives/Touchable';
import {MIN_TOUCH_SIZE, SCREEN_GUTTER} from '../../../theme/metrics';

interface PanelHeaderProps {
  title: string;
  subtitle: string;
  onPress?: () => void;
  onBack?: () => void;
  onClose: () => void;
}

export function PanelHeader({
  title,
  subtitle,
  onPress,
  onBack,
  onClose,
}: PanelHeaderProps): ReactElement {
  const {t} = useTranslation();
  useAnnouncement(title);
  const text = (
    <>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="subheading"
          numberOfLines={2}
          style={styles.title}>
          {title}
        </AppText>
        {onPress && <Icon name="chevron-right" color="accentText" />}
      </View>
      <AppText variant="caption" color="textSubtle" numberOfLines={2}>
        {subtitle}
      </AppText>
    </>
  );
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t('back')}
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      {onPress ? (
        <Touchable onPress={onPress} style={styles.text}>
          {text}
        </Touchable>
      ) : (
        <View style={styles.text}>{text}</View>
      )}
      <IconButton
        variant="plain"
        color="textSubtle"
        icon="close"
        label={t('close')}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    paddingLeft: SCREEN_GUTTER,
    paddingRight: 10,
    paddingBottom: 12,
  },
  backButton: {marginLeft: -14},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 2},
  title: {flexShrink: 1},
  text: {flex: 1, gap: 2, minHeight: MIN_TOUCH_SIZE},
});
