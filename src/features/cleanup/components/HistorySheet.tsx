import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import {RowCard} from '../../../components/lists/RowCard';
import {Button} from '../../../components/primitives/Button';
import {Sheet, type SheetState} from '../../../components/sheets/Sheet';
import {useDatabaseQuery} from '../../../database/useDatabaseQuery';
import {formatOutcome} from '../formatOutcome';
import {selectSkippedKeys} from '../queries/selectSkippedKeys';
import {SUGGESTION_ICONS} from '../suggestionKinds';
import type {CleanupSession, CleanupStep} from '../useCleanupSession';

const MAX_LISTED_OUTCOME_COUNT = 20;

function StepRow({
  step,
  onUndo,
}: {
  step: CleanupStep;
  onUndo: () => void;
}): ReactElement {
  const {t} = useTranslation(['cleanup', 'common']);
  const {suggestions} = step;
  const kind = suggestions.length === 1 ? suggestions[0]?.kind : undefined;
  return (
    <RowCard
      icon={kind ? SUGGESTION_ICONS[kind] : 'check-all'}
      title={
        kind
          ? t(`history.kind.${kind}`)
          : t('applied', {count: suggestions.length})
      }
      subtitle={suggestions
        .slice(0, MAX_LISTED_OUTCOME_COUNT)
        .map(formatOutcome)
        .join(' · ')}>
      <Button
        isCompact
        variant="tinted"
        label={t('common:undo')}
        onPress={onUndo}
      />
    </RowCard>
  );
}

export function HistorySheet({
  session,
  ...sheetState
}: SheetState & {session: CleanupSession}): ReactElement {
  const {t} = useTranslation('cleanup');
  const skippedKeys = useDatabaseQuery(selectSkippedKeys);
  const steps = session.steps.filter(step => !step.isSkip);

  function restoreSkipped(): void {
    session.restoreSkipped();
    sheetState.onClose();
  }

  return (
    <Sheet
      {...sheetState}
      title={t('history.title')}
      subtitle={t('history.hint')}
      footer={
        Boolean(skippedKeys?.size) && (
          <Button
            variant="secondary"
            icon="restore"
            label={t('history.restoreSkipped')}
            onPress={restoreSkipped}
          />
        )
      }>
      {steps.map(step => (
        <StepRow
          key={step.suggestions[0]?.keys.join()}
          step={step}
          onUndo={() => session.undo(step)}
        />
      ))}
      {steps.length === 0 && (
        <Notice tone="neutral" message={t('history.empty')} />
      )}
    </Sheet>
  );
}
