import {xor} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {recordSchemas} from '@stublight/domain/records/recordSchemas';
import type {ConcertStatus} from '@stublight/domain/records/recordTypes';
import {Button} from '../../../components/primitives/Button';
import {ListCard} from '../../../components/primitives/ListCard';
import {OptionRow} from '../../../components/primitives/OptionRow';
import {Sheet} from '../../../components/sheets/Sheet';
import type {FilterSheetProps} from './FilterSheetProps';

export function StatusFilterSheet({
  filter: {statuses = []},
  onChange,
  ...sheetProps
}: FilterSheetProps): ReactElement {
  const {t} = useTranslation();

  function toggleStatus(status: ConcertStatus): void {
    const nextStatuses = xor(statuses, [status]);
    onChange({statuses: nextStatuses.length > 0 ? nextStatuses : undefined});
  }

  return (
    <Sheet
      {...sheetProps}
      footer={<Button label={t('done')} onPress={sheetProps.onClose} />}>
      <ListCard>
        {recordSchemas.concerts.shape.status.options.map(status => (
          <OptionRow
            key={status}
            role="checkbox"
            title={t(`status.${status}`)}
            isChecked={statuses.includes(status)}
            onPress={() => toggleStatus(status)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
