import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/feedback/EmptyState';
import {SearchField} from '../../components/forms/SearchField';
import {Screen} from '../../components/layout/Screen';
import {PagedList} from '../../components/lists/PagedList';
import {AppText} from '../../components/primitives/AppText';
import {useSheet} from '../../components/sheets/useSheet';
import {useAppNavigation} from '../../components/useAppNavigation';
import type {MergeableTable} from '../../database/queries/mergeSql';
import {
  selectProfilePage,
  type Profile,
} from '../../database/queries/profileQueries';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {formatProfileName} from './formatProfileName';
import {MergeSheet} from './MergeSheet';
import {ProfileFallback} from './ProfileFallback';
import {ProfileRow} from './ProfileRow';

interface MergeTargetScreenProps {
  table: MergeableTable;
  /** Undefined while loading, and null if unknown. */
  source: Profile | null | undefined;
}

export function MergeTargetScreen({
  table,
  source,
}: MergeTargetScreenProps): ReactElement {
  const {t} = useTranslation([table, 'search']);
  const navigation = useAppNavigation();
  const [text, setText] = useState('');
  const [target, setTarget] = useState<Profile>();
  const [mergeSheet, openMergeSheet] = useSheet();

  function selectTarget(profile: Profile): void {
    setTarget(profile);
    openMergeSheet();
  }

  if (!source)
    return <ProfileFallback table={table} isLoading={source === undefined} />;
  return (
    <Screen title={t('merge.title')}>
      <View style={styles.searchField}>
        <SearchField
          label={t(`search:placeholder.${table}`)}
          value={text}
          onChangeText={setText}
        />
      </View>
      <PagedList
        selectPage={selectProfilePage}
        query={{table, text, excludedId: source.id}}
        renderHeader={() => (
          <AppText color="textSubtle">
            {t('merge.instruction', {source: formatProfileName(source)})}
          </AppText>
        )}
        renderItem={profile => (
          <ProfileRow
            table={table}
            profile={profile}
            onPress={() => selectTarget(profile)}
          />
        )}
        emptyState={
          <EmptyState
            icon="call-merge"
            tone="neutral"
            title={t('merge.emptyTitle')}
            message={t('merge.emptyMessage')}
          />
        }
      />
      {target && (
        <MergeSheet
          {...mergeSheet}
          table={table}
          source={source}
          target={target}
          onMerged={navigation.goBack}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: {paddingHorizontal: SCREEN_GUTTER, paddingBottom: 12},
});
