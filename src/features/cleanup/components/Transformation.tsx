import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {Icon, type IconName} from '../../../components/primitives/Icon';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';

/** What the diary has, an arrow, and as children what it would have. They wrap as one where they do not fit. */
export function Transformation({
  before,
  children,
}: PropsWithChildren<{before: ReactNode}>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.wrappingRow}>
      {before}
      <View style={styles.row}>
        <Icon name="arrow-right" size={18} color="textSubtle" />
        <View style={styles.wrappingRow}>{children}</View>
      </View>
    </View>
  );
}

export function OldName({
  name,
  icon,
}: {
  name: string;
  icon?: IconName;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.oldName}>
      <AppText variant="caption" color="textSubtle" style={styles.text}>
        {name}
      </AppText>
      {icon && <Icon name={icon} size={16} color="accentText" />}
    </View>
  );
}

interface NewNameProps {
  image: ReactNode;
  name: string;
  caption?: string;
  isSmall?: boolean;
}

export function NewName({
  image,
  name,
  caption,
  isSmall,
}: NewNameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {image}
      <View style={styles.text}>
        <AppText variant={isSmall ? 'label' : 'cardTitle'}>{name}</AppText>
        {caption ? (
          <AppText variant="caption" color="textSubtle">
            {caption}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 8},
  wrappingRow: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  oldName: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: colors.background,
  },
  text: {flexShrink: 1},
}));
