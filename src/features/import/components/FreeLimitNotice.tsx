import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FREE_IMPORT_ROW_COUNT} from '@stublight/domain/limits';
import {Notice} from '../../../components/feedback/Notice';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {usePlatform} from '../../../platform/PlatformContext';
import {useIsPremium} from '../../../store/hooks';

/** Tells a free account of its limit, unless the file's `rowCount` is within it. */
export function FreeLimitNotice({
  rowCount,
}: {
  rowCount?: number;
}): ReactElement | null {
  const {t} = useTranslation('csvImport', {keyPrefix: 'freeLimit'});
  const navigation = useAppNavigation();
  const {billing} = usePlatform();
  const isPremium = useIsPremium();
  if (
    isPremium ||
    (rowCount !== undefined && rowCount <= FREE_IMPORT_ROW_COUNT)
  )
    return null;
  return (
    <Notice
      icon="crown-outline"
      message={t(rowCount === undefined ? 'anyFile' : 'thisFile', {
        freeRowCount: FREE_IMPORT_ROW_COUNT,
        rowCount,
      })}
      action={{
        label: t(billing.isAvailable ? 'action' : 'learnMore'),
        onPress: () => navigation.navigate('Paywall', {feature: 'import'}),
      }}
    />
  );
}
