import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {emailSchema} from '@stublight/domain/account/authSchemas';
import {TextField} from '../../../components/forms/TextField';
import {Button} from '../../../components/primitives/Button';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import {useAccount} from '../../../store/hooks';
import {useRequestEmailCodeMutation} from '../accountApi';

export function EmailSignInForm(): ReactElement {
  const {t} = useTranslation('auth');
  const navigation = useAppNavigation();
  const expiredAccount = useAccount();
  const [emailText, setEmailText] = useState(expiredAccount?.email ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [requestEmailCode, {isLoading}] = useRequestEmailCodeMutation();

  async function submitEmail(): Promise<void> {
    // A second request would invalidate the code of the first.
    if (isLoading) return;
    const {data: email} = emailSchema.safeParse(emailText);
    if (email === undefined) return setErrorMessage(t('invalidEmail'));
    setErrorMessage(undefined);
    const {error} = await requestEmailCode({email});
    if (error) setErrorMessage(getErrorMessage(error, 'auth'));
    else navigation.navigate('VerifyCode', {email});
  }

  return (
    <View style={styles.form}>
      <TextField
        isLabelHidden
        label={t('email')}
        placeholder={t('email')}
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={emailText}
        error={errorMessage}
        onChangeText={setEmailText}
        onSubmitEditing={submitEmail}
      />
      <Button
        label={t('requestCode')}
        isLoading={isLoading}
        onPress={submitEmail}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {gap: 10},
});
