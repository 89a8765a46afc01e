import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, ScrollView, StyleSheet} from 'react-native';
import {TabHeader} from '../../components/layout/TabHeader';
import {IconButton} from '../../components/primitives/IconButton';
import {useSheet} from '../../components/sheets/useSheet';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useSyncNow} from '../../sync/RecordSyncProvider';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {AddConcertSheet} from './components/AddConcertSheet';
import {HomeContent} from './components/HomeContent';
import {SyncIndicator} from './components/SyncIndicator';

export function HomeScreen(): ReactElement {
  const {t} = useTranslation('home');
  const {colors} = useTheme();
  const navigation = useAppNavigation();
  const syncNow = useSyncNow();
  const [addSheet, openAddSheet] = useSheet();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshDiary(): Promise<void> {
    setIsRefreshing(true);
    await syncNow();
    setIsRefreshing(false);
  }

  return (
    <>
      <TabHeader title={t('title')}>
        <IconButton
          icon="chat-outline"
          label={t('askHistory')}
          onPress={() => navigation.navigate('AskHistory')}
        />
        <IconButton
          icon="magnify"
          label={t('search')}
          onPress={() => navigation.navigate('Search')}
        />
        <IconButton
          variant="primary"
          icon="plus"
          label={t('addConcert')}
          onPress={openAddSheet}
        />
      </TabHeader>
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshDiary}
            tintColor={colors.textSubtle}
            colors={[colors.accent]}
            progressBackgroundColor={colors.cardElevated}
          />
        }>
        <SyncIndicator />
        <HomeContent />
      </ScrollView>
      <AddConcertSheet {...addSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: 10, paddingHorizontal: SCREEN_GUTTER, paddingBottom: 24},
});
