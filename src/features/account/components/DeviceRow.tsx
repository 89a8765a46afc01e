import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Device} from '@stublight/domain/account/accountSchemas';
import {
  getDeviceLocalDate,
  getDeviceTimezone,
  toWallClock,
} from '@stublight/domain/time/timezones';
import {useShowToast} from '../../../components/feedback/ToastProvider';
import {IconButton} from '../../../components/primitives/IconButton';
import {ListRow} from '../../../components/primitives/ListRow';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import {useFormatters} from '../../../i18n/useFormatters';
import {useRevokeSessionMutation} from '../accountApi';

export function DeviceRow({device}: {device: Device}): ReactElement {
  const {t} = useTranslation('account', {keyPrefix: 'devices'});
  const {formatDate, formatTime} = useFormatters();
  const showToast = useShowToast();
  const [sheet, openSheet] = useSheet();
  const [revokeSession, {isLoading}] = useRevokeSessionMutation();
  const name = device.name || t('unnamed');
  const {localDate, localTime} = toWallClock(
    device.signedInAt,
    getDeviceTimezone(),
  );
  const subtitle = t(device.isCurrent ? 'current' : 'other', {
    signInDate: formatDate(localDate, 'medium'),
    signInTime: formatTime(localTime),
    lastUseDate: formatDate(getDeviceLocalDate(device.lastUsedAt), 'medium'),
  });

  async function signOutDevice(): Promise<void> {
    const {error} = await revokeSession(device.sessionId);
    showToast({
      message: error ? getErrorMessage(error) : t('signedOut', {name}),
    });
  }

  if (device.isCurrent)
    return (
      <ListRow
        icon="cellphone-check"
        tone="success"
        title={name}
        subtitle={subtitle}
      />
    );
  return (
    <>
      <ListRow
        icon="cellphone"
        title={name}
        subtitle={subtitle}
        trailing={
          <IconButton
            icon="logout"
            label={t('signOut', {name})}
            disabled={isLoading}
            onPress={openSheet}
          />
        }
      />
      <ConfirmSheet
        {...sheet}
        isDestructive
        title={t('confirmTitle', {name})}
        message={t('confirmMessage')}
        confirmLabel={t('confirm')}
        onConfirm={signOutDevice}
      />
    </>
  );
}
