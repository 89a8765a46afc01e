import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EmptyState} from '../../components/feedback/EmptyState';
import {createThemedStyles} from '../../theme/createThemedStyles';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation('settings', {keyPrefix: 'crash'});
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[
        styles.content,
        {paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      <EmptyState
        icon="speaker-off"
        tone="warning"
        title={t('title')}
        message={t('message')}
        action={{label: t('action'), onPress: () => resetErrorBoundary()}}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {backgroundColor: colors.background},
  content: {flexGrow: 1},
}));
