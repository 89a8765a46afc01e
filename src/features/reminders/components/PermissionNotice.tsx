import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {Notice} from '../../../components/feedback/Notice';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import type {NotificationPermission} from '../../../platform/Notifier';
import {usePlatform} from '../../../platform/PlatformContext';
import {useAppDispatch} from '../../../store/hooks';
import {requestReminderPermission} from '../requestReminderPermission';

/** Offers the system's prompt or, after a refusal, its settings; then Android's exact alarms. */
export function PermissionNotice(): ReactElement | null {
  const {t} = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const {notifier} = usePlatform();
  const [permission, setPermission] = useState<NotificationPermission>();
  const [hasExactAlarms, setHasExactAlarms] = useState(true);

  // The app state changes on the return from the prompt and from the settings.
  useEffect(() => {
    function refreshPermissions(): void {
      notifier.permission().then(setPermission);
      notifier.canScheduleExactAlarms().then(setHasExactAlarms);
    }
    refreshPermissions();
    const subscription = AppState.addEventListener(
      'change',
      refreshPermissions,
    );
    return () => subscription.remove();
  }, [notifier]);

  async function requestPermission(): Promise<void> {
    await dispatch(requestReminderPermission());
    setPermission(await notifier.permission());
  }

  if (permission === 'granted' && !hasExactAlarms) {
    return (
      <ListCard>
        <ListRow
          icon="alarm"
          tone="warning"
          title={t('exactAlarms.title')}
          subtitle={t('exactAlarms.message')}
          onPress={notifier.openExactAlarmSettings}
        />
      </ListCard>
    );
  }
  if (permission === undefined || permission === 'granted') return null;
  const isDenied = permission === 'denied';
  return (
    <Notice
      tone={isDenied ? 'warning' : 'accent'}
      icon={isDenied ? 'bell-off-outline' : 'bell-ring-outline'}
      message={t(`permission.${permission}.message`)}
      action={{
        label: t(`permission.${permission}.action`),
        onPress: isDenied ? notifier.openSettings : requestPermission,
      }}
    />
  );
}
