import {uniq, without} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FREE_IMPORT_ROW_COUNT,
  MAX_ATTACHMENTS_PER_CONCERT,
} from '@stublight/domain/limits';
import {Notice} from '../../../components/feedback/Notice';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useAppSelector} from '../../../store/hooks';

/** Explains each reason for which the server refused records, and what to do about it. */
export function RejectionNotices(): ReactElement[] {
  const {t} = useTranslation(['settings', 'common']);
  const navigation = useAppNavigation();
  const rejections = useAppSelector(state => state.sync.rejections);
  const codes = uniq(rejections.map(rejection => rejection.code));
  // The dependants of a refused record fail with these two codes.
  const causeCodes = without(codes, 'missing_reference', 'missing_lineup');
  const paywallAction = {
    label: t('common:premium.action'),
    onPress: () => navigation.navigate('Paywall', {feature: 'import'}),
  };

  return (causeCodes.length > 0 ? causeCodes : codes).map(code => (
    <Notice
      key={code}
      message={t(`sync.rejections.${code}`, {
        freeRowCount: FREE_IMPORT_ROW_COUNT,
        maxFileCount: MAX_ATTACHMENTS_PER_CONCERT,
      })}
      action={code === 'import_limit_exceeded' ? paywallAction : undefined}
    />
  ));
}
