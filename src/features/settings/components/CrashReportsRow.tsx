import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SwitchRow} from '../../../components/forms/SwitchRow';
import {useSetting} from '../useSetting';

export function CrashReportsRow(): ReactElement {
  const {t} = useTranslation('settings', {keyPrefix: 'crashReports'});
  const [isEnabled, setIsEnabled] = useSetting('isCrashReportingEnabled');
  return (
    <SwitchRow
      icon="bug-outline"
      title={t('title')}
      subtitle={t('subtitle')}
      value={isEnabled}
      onValueChange={setIsEnabled}
    />
  );
}
