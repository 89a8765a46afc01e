import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {useAnnouncement} from '../../../components/feedback/useAnnouncement';
import {createThemedStyles} from '../../../theme/createThemedStyles';

interface FailureLayoutProps {
  title: string;
  message: string;
  action: {label: string; onPress: () => void};
}

/** Fills the window without the navigator or the store, either of which may have failed. */
export function FailureLayout(props: FailureLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(props.title);
  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[
        styles.content,
        {paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      <EmptyState icon="speaker-off" tone="warning" {...props} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {backgroundColor: colors.background},
  content: {flexGrow: 1},
}));
