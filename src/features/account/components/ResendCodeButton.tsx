import {millisecondsInSecond} from 'date-fns/constants';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../../../components/feedback/ToastProvider';
import {Button} from '../../../components/primitives/Button';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import {useRequestEmailCodeMutation} from '../accountApi';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

export function ResendCodeButton({
  email,
  onSent,
}: ResendCodeButtonProps): ReactElement {
  const {t} = useTranslation('auth');
  const showToast = useShowToast();
  const [requestEmailCode, {isLoading}] = useRequestEmailCodeMutation();
  const [nowMs, setNowMs] = useState(Date.now);
  const [sentAt, setSentAt] = useState(nowMs);
  // Counting ticks would stall, since timers pause while the user is in the mail app.
  const remainingSeconds =
    RESEND_DELAY_SECONDS - Math.trunc((nowMs - sentAt) / millisecondsInSecond);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), millisecondsInSecond);
    return () => clearInterval(timer);
  }, []);

  async function resendCode(): Promise<void> {
    const {error} = await requestEmailCode({email});
    showToast({
      message: error ? getErrorMessage(error, 'auth') : t('codeResent'),
    });
    if (error) return;
    setSentAt(Date.now());
    onSent();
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
