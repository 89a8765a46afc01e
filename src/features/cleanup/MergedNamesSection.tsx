import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getPairKey} from '@stublight/domain/cleanup/pairs';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {Section} from '../../components/layout/Section';
import {RowCard} from '../../components/lists/RowCard';
import {Button} from '../../components/primitives/Button';
import {useDatabaseMutation} from '../../components/useDatabaseMutation';
import {planEntityUnmerge} from '../../database/mutations/entityMutations';
import {
  undoChanges,
  writeUndoableChanges,
} from '../../database/mutations/undoableChanges';
import type {Entity} from '../../database/queries/entityQueries';
import type {MergeableTable} from '../../database/queries/mergeSql';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import {planSkip} from './mutations/skipSuggestions';
import {selectMergedEntities} from './queries/mergeQueries';

interface MergedNamesSectionProps {
  table: MergeableTable;
  entityId: string;
}

/** The records that are merged into an artist or a venue, each with a button that undoes its merge. */
export function MergedNamesSection({
  table,
  entityId,
}: MergedNamesSectionProps): ReactElement | null {
  const {t} = useTranslation(['cleanup', 'common']);
  const runMutation = useDatabaseMutation();
  const showToast = useShowToast();
  const entities = useDatabaseQuery(selectMergedEntities, table, entityId);

  /** Also skips the pair, so that Tidy up does not merge it again. */
  function separateEntity(entity: Entity): void {
    runMutation(async (database, nowMs) => {
      const changes = await writeUndoableChanges(database, nowMs, async () => [
        ...(await planEntityUnmerge(database, table, entity.id)),
        planSkip(getPairKey([entity, {id: entityId}])),
      ]);
      showToast({
        message: t('mergedNames.separated', {name: entity.name}),
        action: {
          label: t('common:undo'),
          onPress: () =>
            runMutation((_, undoMs) => undoChanges(database, changes, undoMs)),
        },
      });
    });
  }

  if (!entities?.length) return null;
  return (
    <Section icon="call-merge" title={t('mergedNames.title')}>
      {entities.map(entity => (
        <RowCard key={entity.id} title={entity.name} subtitle={entity.city}>
          <Button
            isCompact
            variant="text"
            label={t('mergedNames.separate')}
            aria-label={t('mergedNames.separateName', {name: entity.name})}
            onPress={() => separateEntity(entity)}
          />
        </RowCard>
      ))}
    </Section>
  );
}
