import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TimeSheet} from '../../../components/dates/TimeSheet';
import {Field} from '../../../components/forms/Field';
import {SelectButton} from '../../../components/forms/SelectButton';
import {useSheet} from '../../../components/sheets/useSheet';
import {useFormatters} from '../../../i18n/useFormatters';
import {useFormField} from '../useFormField';

export function DoorsTimeField(): ReactElement {
  const {t} = useTranslation('concertForm');
  const {formatTime} = useFormatters();
  const doorsTime = useFormField('doorsTime');
  const [timeSheet, openTimeSheet] = useSheet();
  return (
    <Field label={t('sections.doorsTime')}>
      <SelectButton
        icon="door-open"
        label={t('sections.doorsTime')}
        value={doorsTime.value && formatTime(doorsTime.value)}
        onPress={openTimeSheet}
      />
      <TimeSheet
        {...timeSheet}
        title={t('sections.doorsTime')}
        subtitle={t('venueTime')}
        time={doorsTime.value}
        onChange={doorsTime.setValue}
      />
    </Field>
  );
}
