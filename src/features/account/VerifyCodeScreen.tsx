import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from '@stublight/domain/account/authSchemas';
import {FormScreen} from '../../components/forms/FormScreen';
import {StepTitle} from '../../components/layout/StepTitle';
import {Button} from '../../components/primitives/Button';
import {getErrorCode} from '../../errors/getErrorCode';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import {usePlatform} from '../../platform/PlatformContext';
import type {ScreenProps} from '../../routes';
import {useVerifyEmailCodeMutation} from './accountApi';
import {AccountSwitchSheet} from './components/AccountSwitchSheet';
import {CodeInput} from './components/CodeInput';
import {ResendCodeButton} from './components/ResendCodeButton';
import {useSessionStart} from './useSessionStart';

const REFUSAL_CODES = ['incorrect_code', 'expired_code'];

export function VerifyCodeScreen({
  route,
}: ScreenProps<'VerifyCode'>): ReactElement {
  const {email} = route.params;
  const {t} = useTranslation('auth');
  const {requestSessionStart, sheetProps} = useSessionStart();
  const {deviceName} = usePlatform().deviceInfo;
  const [code, setCode] = useState('');
  const [verifyEmailCode, {error, isLoading, isSuccess, reset}] =
    useVerifyEmailCodeMutation();

  async function submitCode(enteredCode: string): Promise<void> {
    const result = await verifyEmailCode({
      email,
      code: enteredCode,
      deviceName,
    });
    if (result.data) await requestSessionStart(result.data);
    else if (REFUSAL_CODES.includes(getErrorCode(result.error))) setCode('');
  }

  function changeCode(nextCode: string): void {
    if (nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode);
    else reset();
  }

  function clearCode(): void {
    setCode('');
    reset();
  }

  return (
    <FormScreen
      title={t('signIn')}
      footer={
        <Button
          label={t('signIn')}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={isLoading || isSuccess}
          onPress={() => submitCode(code)}
        />
      }>
      <StepTitle
        title={t('checkEmail')}
        description={t('codeSent', {email, minutes: SIGN_IN_CODE_TTL_MINUTES})}
      />
      <CodeInput
        code={code}
        error={error && getErrorMessage(error, 'auth')}
        onChange={changeCode}
      />
      <ResendCodeButton email={email} onSent={clearCode} />
      <AccountSwitchSheet {...sheetProps} />
    </FormScreen>
  );
}
