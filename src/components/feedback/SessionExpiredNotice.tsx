import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../useAppNavigation';
import {Notice} from './Notice';

/** Opens Sign-in over the current screen. */
export function SessionExpiredNotice({
  message,
}: {
  message: string;
}): ReactElement {
  const {t} = useTranslation('auth');
  const navigation = useAppNavigation();
  return (
    <Notice
      tone="warning"
      message={message}
      action={{
        label: t('signIn'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
