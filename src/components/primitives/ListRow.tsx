import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../../theme/colors';
import {useHasLargeText} from '../layout/useHasLargeText';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Touchable, type TouchableProps} from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  // Large text needs the icon's width, or long words split.
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {icon && !hasLargeText ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <AppText
          variant="cardTitle"
          color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSubtle">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" color="textSubtle" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
  text: {flex: 1, gap: 2},
});
