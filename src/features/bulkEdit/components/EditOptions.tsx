import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PURGE_AFTER_DAYS} from '@stublight/domain/limits';
import {NamePicker} from '../../../components/forms/NamePicker';
import {AppText} from '../../../components/primitives/AppText';
import {Button} from '../../../components/primitives/Button';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import type {BulkEdit} from '../applyBulkEdit';
import {VenuePicker} from './VenuePicker';

const STATUS_OPTIONS = [
  {status: 'attended', icon: 'check'},
  {status: 'missed', icon: 'clock-alert-outline'},
  {status: 'cancelled', icon: 'cancel'},
] as const;

interface EditOptionsProps {
  kind: BulkEdit['kind'];
  onSelect: (edit: BulkEdit) => void;
}

/** The content of the sheet that completes an edit of `kind`. */
export function EditOptions({kind, onSelect}: EditOptionsProps): ReactElement {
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
      return (
        <>
          <NamePicker
            canCreate
            field={kind}
            onSelect={name => onSelect({kind, name})}
          />
          <Button
            variant="secondary"
            label={t(`remove.${kind}`)}
            onPress={() => onSelect({kind, name: null})}
          />
        </>
      );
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
    case 'deletion':
      return (
        <>
          <AppText color="textSubtle">
            {t('deletionMessage', {dayCount: PURGE_AFTER_DAYS})}
          </AppText>
          <Button
            variant="destructive"
            label={t('common:delete')}
            onPress={() => onSelect({kind})}
          />
        </>
      );
  }
}
