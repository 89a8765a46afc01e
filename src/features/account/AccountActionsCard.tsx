import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../components/primitives/ListCard';
import {ListRow} from '../../components/primitives/ListRow';
import {useAppNavigation} from '../../components/useAppNavigation';
import {SignOutRow} from './components/SignOutRow';

export function AccountActionsCard(): ReactElement {
  const {t} = useTranslation('account');
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <SignOutRow />
      <ListRow
        icon="account-remove-outline"
        tone="error"
        title={t('delete.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListCard>
  );
}
