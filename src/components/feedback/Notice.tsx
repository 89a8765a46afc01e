import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {TONES, type Tone} from '../../theme/colors';
import {MIN_TOUCH_SIZE, RADII} from '../../theme/metrics';
import {useIsNarrowLayout} from '../layout/useIsNarrowLayout';
import {AppText} from '../primitives/AppText';
import {Card} from '../primitives/Card';
import {Icon, type IconName} from '../primitives/Icon';
import {Touchable} from '../primitives/Touchable';
import {useAnnouncement} from './useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  accent: 'information-outline',
  warning: 'alert-circle-outline',
  success: 'check-circle-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
}

/** A tinted strip. An error is announced to the screen reader. */
export function Notice({
  message,
  tone = 'accent',
  icon = DEFAULT_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const {content} = TONES[tone];
  const isNarrow = useIsNarrowLayout();
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <Card
      role={tone === 'error' ? 'alert' : undefined}
      tone={tone}
      style={styles.notice}>
      <Icon name={icon} color={content} />
      <AppText variant="caption" color={content} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={action.onPress}
          style={[styles.action, isNarrow && styles.stackedAction]}>
          <AppText variant="label">{action.label}</AppText>
        </Touchable>
      )}
    </Card>
  );
}

export function OfflineNotice({message}: {message: string}): ReactElement {
  return <Notice tone="neutral" icon="cloud-off-outline" message={message} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    paddingHorizontal: 14,
    paddingVertical: 0,
    borderRadius: RADII.thumbnail,
  },
  message: {flex: 1, paddingVertical: 12},
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  stackedAction: {width: '100%', marginBottom: 8},
});
