import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, OfflineNotice} from '../../../components/feedback/Notice';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import {useIsOnline} from '../../../store/hooks';
import type {LocateRun} from '../useLocateRun';

interface UnlocatedNoticeProps {
  locateRun: LocateRun;
  hasSuggestions: boolean;
}

/** Says why the venues have no pin. */
export function UnlocatedNotice({
  locateRun: {isLoading, error, retry},
  hasSuggestions,
}: UnlocatedNoticeProps): ReactElement {
  const {t} = useTranslation(['places', 'common']);
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineNotice message={t('unlocated.offline')} />;
  if (isLoading) return <Notice message={t('unlocated.loading')} />;
  if (error) {
    return (
      <Notice
        tone="error"
        message={t('unlocated.failed', {cause: getErrorMessage(error)})}
        action={{label: t('common:retry'), onPress: retry}}
      />
    );
  }
  return (
    <Notice
      message={t(
        hasSuggestions ? 'unlocated.suggestionsHint' : 'unlocated.hint',
      )}
    />
  );
}
