import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import {hasDuplicateConcerts} from './queries/duplicateQueries';

export function DuplicatesNotice(): ReactElement | null {
  const {t} = useTranslation('cleanup');
  const navigation = useAppNavigation();
  const hasDuplicates = useTimeDependentQuery(hasDuplicateConcerts);
  if (!hasDuplicates) return null;
  return (
    <Notice
      tone="neutral"
      icon="content-duplicate"
      message={t('duplicatesNotice')}
      action={{
        label: t('title'),
        onPress: () => navigation.navigate('Cleanup'),
      }}
    />
  );
}
