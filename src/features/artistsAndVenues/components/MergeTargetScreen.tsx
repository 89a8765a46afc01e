import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EntityFallback} from '../../../components/entities/EntityFallback';
import {EntityRow} from '../../../components/entities/EntityRow';
import {formatEntityName} from '../../../components/entities/formatEntityName';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {SearchField} from '../../../components/forms/SearchField';
import {Screen} from '../../../components/layout/Screen';
import {PagedList} from '../../../components/lists/PagedList';
import {AppText} from '../../../components/primitives/AppText';
import {useSheet} from '../../../components/sheets/useSheet';
import {useAppNavigation} from '../../../components/useAppNavigation';
import type {
  CountedEntity,
  Entity,
} from '../../../database/queries/entityQueries';
import type {MergeableTable} from '../../../database/queries/mergeSql';
import {SCREEN_GUTTER} from '../../../theme/metrics';
import {selectMergeTargetPage} from '../../cleanup/queries/mergeQueries';
import {MergeSheet} from './MergeSheet';

interface MergeTargetScreenProps {
  table: MergeableTable;
  /** Undefined while loading, and null if unknown. */
  source: Entity | null | undefined;
}

export function MergeTargetScreen({
  table,
  source,
}: MergeTargetScreenProps): ReactElement {
  const {t} = useTranslation([table, 'search']);
  const navigation = useAppNavigation();
  const [text, setText] = useState('');
  const [target, setTarget] = useState<Entity>();
  const [mergeSheet, openMergeSheet] = useSheet();

  const sourceName = source ? formatEntityName(source) : '';

  const selectTarget = useCallback(
    (entity: Entity) => {
      setTarget(entity);
      openMergeSheet();
    },
    [openMergeSheet],
  );
  const renderHeader = useCallback(
    () => (
      <AppText color="textSubtle">
        {t('merge.instruction', {source: sourceName})}
      </AppText>
    ),
    [t, sourceName],
  );
  const renderItem = useCallback(
    ({entity}: {entity: CountedEntity}) => (
      <EntityRow table={table} entity={entity} onPress={selectTarget} />
    ),
    [table, selectTarget],
  );

  if (!source)
    return (
      <EntityFallback namespace={table} isLoading={source === undefined} />
    );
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
        selectPage={selectMergeTargetPage}
        query={{table, text, source}}
        renderHeader={renderHeader}
        renderItem={renderItem}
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
