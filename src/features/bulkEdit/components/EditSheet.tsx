import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PURGE_AFTER_DAYS} from '@stublight/domain/limits';
import {NamePicker} from '../../../components/forms/NamePicker';
import {Button} from '../../../components/primitives/Button';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {Sheet, type SheetState} from '../../../components/sheets/Sheet';
import {useDeferredSheetAction} from '../../../components/sheets/useDeferredSheetAction';
import type {BulkEdit} from '../applyBulkEdit';
import {VenuePicker} from './VenuePicker';

const STATUS_OPTIONS = [
  {status: 'attended', icon: 'check'},
  {status: 'missed', icon: 'clock-alert-outline'},
  {status: 'cancelled', icon: 'cancel'},
] as const;

interface EditOptionsProps {
  kind: Exclude<BulkEdit['kind'], 'deletion'>;
  onSelect: (edit: BulkEdit) => void;
}

function EditOptions({kind, onSelect}: EditOptionsProps): ReactElement {
  const {t} = useTranslation(['bulkEdit', 'common']);
  switch (kind) {
    case 'status':
      return (
        <ListCard>
          {STATUS_OPTIONS.map(({status, icon}) => (
            <ListRow
              key={status}
              icon={icon}
              title={t(`common:status.${status}`)}
              subtitle={t(`statusHint.${status}`)}
              trailing={null}
              onPress={() => onSelect({kind, status})}
            />
          ))}
        </ListCard>
      );
    case 'festivalName':
    case 'tourName':
    case 'companion':
      return (
        <NamePicker
          canCreate
          field={kind}
          onSelect={name => onSelect({kind, name})}
        />
      );
    case 'venue':
      return <VenuePicker onSelect={venue => onSelect({kind, venue})} />;
  }
}

interface EditSheetProps extends SheetState {
  kind: BulkEdit['kind'];
  selectedCount: number;
  onApply: (edit: BulkEdit) => void;
}

/** Completes an edit of `kind`, and applies it once the sheet is hidden. */
export function EditSheet({
  kind,
  selectedCount,
  onApply,
  ...sheetState
}: EditSheetProps): ReactElement {
  const {t} = useTranslation(['bulkEdit', 'common']);
  const {closeThenRun, onHidden} = useDeferredSheetAction(sheetState.onClose);
  const title = t(`title.${kind}`, {count: selectedCount});

  function selectEdit(edit: BulkEdit): void {
    closeThenRun(() => onApply(edit));
  }

  if (kind === 'deletion') {
    return (
      <ConfirmSheet
        {...sheetState}
        isDestructive
        title={title}
        message={t('deletionMessage', {dayCount: PURGE_AFTER_DAYS})}
        confirmLabel={t('common:delete')}
        onConfirm={() => onApply({kind})}
      />
    );
  }
  return (
    <Sheet
      {...sheetState}
      title={title}
      onHidden={onHidden}
      footer={
        (kind === 'festivalName' || kind === 'tourName') && (
          <Button
            variant="secondary"
            label={t(`remove.${kind}`)}
            onPress={() => selectEdit({kind, name: null})}
          />
        )
      }>
      <EditOptions kind={kind} onSelect={selectEdit} />
    </Sheet>
  );
}
