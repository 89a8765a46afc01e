import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ArtistImage} from '../../../components/artwork/ArtistImage';
import {AttendanceCard} from '../../../components/concerts/AttendanceCard';
import {HeroScreen} from '../../../components/layout/HeroScreen';
import {HeroTitle} from '../../../components/layout/HeroTitle';
import {Badge} from '../../../components/primitives/Badge';
import {IconButton} from '../../../components/primitives/IconButton';
import {
  ActionSheet,
  type SheetAction,
} from '../../../components/sheets/ActionSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {buildEntityFilter} from '../../../database/queries/buildEntityFilter';
import type {Entity} from '../../../database/queries/entityQueries';
import type {MergeableTable} from '../../../database/queries/mergeSql';
import {BulkEditBar} from '../../bulkEdit/BulkEditBar';
import type {ConcertSelection} from '../../bulkEdit/useConcertSelection';
import {MergedNamesSection} from '../../cleanup/MergedNamesSection';
import type {EntityHistory} from '../queries/selectEntityHistory';
import {RenameSheet} from './RenameSheet';

interface EntityScreenProps {
  /** Also names the i18n namespace: `artists` and `venues` share their keys. */
  table: MergeableTable;
  entity: Entity;
  history: EntityHistory;
  selection: ConcertSelection;
  subtitle?: string;
  /** Follow Rename in the menu. */
  menuActions: SheetAction[];
  footerButtons: ReactNode;
}

/** The layout of the Artist and Venue pages. */
export function EntityScreen({
  table,
  entity,
  history,
  selection,
  subtitle,
  menuActions,
  footerButtons,
  children,
}: PropsWithChildren<EntityScreenProps>): ReactElement {
  const {t} = useTranslation([table, 'common']);
  const [menuSheet, openMenuSheet] = useSheet();
  const [renameSheet, openRenameSheet] = useSheet();
  const {name} = entity;
  return (
    <HeroScreen
      title={name}
      artwork={<ArtistImage artist={entity} />}
      heroContent={
        <>
          <Badge
            tone="overlay"
            label={t('attendedCount', {count: history.attendedCount})}
          />
          <HeroTitle title={name} subtitle={subtitle} />
        </>
      }
      toolbarActions={
        <IconButton
          icon="dots-horizontal"
          label={t('common:more')}
          onPress={openMenuSheet}
        />
      }
      footer={
        selection.isActive ? (
          <BulkEditBar
            selection={selection}
            filter={buildEntityFilter(table, entity.id)}
          />
        ) : (
          <View style={styles.footer}>{footerButtons}</View>
        )
      }>
      <AttendanceCard namespace={table} attendance={history} />
      {children}
      <MergedNamesSection table={table} entityId={entity.id} />
      <ActionSheet
        {...menuSheet}
        title={name}
        actions={[
          {
            icon: 'pencil-outline',
            title: t('rename.title'),
            onPress: openRenameSheet,
          },
          ...menuActions,
        ]}
      />
      <RenameSheet {...renameSheet} table={table} entity={entity} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', alignItems: 'center', gap: 10},
});
