import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import type {UnsyncedCount} from '../unsyncedQueries';

export function UnsyncedNotice({
  counts,
}: {
  counts: UnsyncedCount[];
}): ReactElement {
  const {t} = useTranslation('account', {keyPrefix: 'unsynced'});
  const items = counts.map(({kind, count}) => t(kind, {count})).join(', ');
  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      message={t('summary', {items})}
    />
  );
}
