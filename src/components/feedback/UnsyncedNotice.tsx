import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {UnsyncedCount} from '../../database/queries/unsyncedQueries';
import {Notice} from './Notice';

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
