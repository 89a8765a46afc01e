import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../../../components/feedback/ToastProvider';
import {Button} from '../../../components/primitives/Button';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import {useRequestEmailCodeMutation} from '../authApi';

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({email}: {email: string}): ReactElement {
  const {t} = useTranslation('auth');
  const showToast = useShowToast();
  const [requestEmailCode, {isLoading}] = useRequestEmailCodeMutation();
  const [remainingSeconds, setRemainingSeconds] =
    useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(seconds => Math.max(0, seconds - 1)),
      1000,
    );
    return () => clearInterval(timer);
  }, []);

  async function resendCode(): Promise<void> {
    const {error} = await requestEmailCode({email});
    showToast({
      message: error ? getErrorMessage(error, 'auth') : t('codeResent'),
    });
    if (!error) setRemainingSeconds(RESEND_DELAY_SECONDS);
  }

  return (
    <Button
      variant="text"
      label={
        remainingSeconds > 0
          ? t('resendIn', {count: remainingSeconds})
          : t('resend')
      }
      disabled={remainingSeconds > 0}
      isLoading={isLoading}
      onPress={resendCode}
    />
  );
}
