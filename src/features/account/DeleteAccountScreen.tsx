import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, OfflineNotice} from '../../components/feedback/Notice';
import {SessionExpiredNotice} from '../../components/feedback/SessionExpiredNotice';
import {ScrollScreen} from '../../components/layout/Screen';
import {StepTitle} from '../../components/layout/StepTitle';
import {Button} from '../../components/primitives/Button';
import {ListCard} from '../../components/primitives/ListCard';
import {ListRow} from '../../components/primitives/ListRow';
import {Separator} from '../../components/primitives/Separator';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {useSheet} from '../../components/sheets/useSheet';
import {getErrorCode} from '../../errors/getErrorCode';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import type {ScreenProps} from '../../routes';
import {
  useAppDispatch,
  useHasUnconfirmedPurchase,
  useIsOnline,
  useIsPremium,
  useIsSessionExpired,
} from '../../store/hooks';
import {sessionEnded} from '../../store/sessionSlice';
import {useGetSubscriptionQuery} from '../premium/premiumApi';
import {useDeleteAccountMutation} from './accountApi';

const ERASED_ITEMS = [
  {name: 'diary', icon: 'ticket-confirmation-outline'},
  {name: 'files', icon: 'image-multiple-outline'},
  {name: 'links', icon: 'link-variant-off'},
  {name: 'devices', icon: 'devices'},
] as const;

function useMayHaveSubscription(): boolean {
  const {data: subscription, isError} = useGetSubscriptionQuery();
  const isPremium = useIsPremium();
  const hasUnconfirmedPurchase = useHasUnconfirmedPurchase();
  if (isError || hasUnconfirmedPurchase) return true;
  if (subscription === undefined) return isPremium;
  return subscription.status === 'active' && subscription.plan !== null;
}

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement {
  const {t} = useTranslation('account', {keyPrefix: 'delete'});
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isSessionExpired = useIsSessionExpired();
  const [sheet, openSheet] = useSheet();
  const mayHaveSubscription = useMayHaveSubscription();
  const [deleteAccount, {error, isLoading}] = useDeleteAccountMutation();

  async function confirmDeletion(): Promise<void> {
    const {data} = await deleteAccount();
    if (data === undefined) return;
    dispatch(
      sessionEnded(
        data.hasUnrevokedAppleToken ? 'deletedWithAppleToken' : 'deleted',
      ),
    );
  }

  return (
    <ScrollScreen
      title={t('title')}
      footer={
        <>
          {!isOnline && <OfflineNotice message={t('offline')} />}
          {isOnline && isSessionExpired && (
            <SessionExpiredNotice message={t('sessionExpired')} />
          )}
          {isOnline && error && getErrorCode(error) !== 'unauthenticated' && (
            <Notice tone="error" message={getErrorMessage(error)} />
          )}
          <Button
            variant="destructive"
            label={t('action')}
            disabled={!isOnline || isSessionExpired}
            isLoading={isLoading}
            onPress={openSheet}
          />
        </>
      }>
      <StepTitle title={t('heading')} description={t('description')} />
      <ListCard tone="accent">
        <ListRow
          icon="tray-arrow-up"
          title={t('export.title')}
          subtitle={t('export.subtitle')}
          onPress={() => navigation.navigate('Export')}
        />
      </ListCard>
      {mayHaveSubscription && (
        <Notice tone="warning" message={t('subscription')} />
      )}
      <Separator label={t('erased')} />
      <ListCard>
        {ERASED_ITEMS.map(({name, icon}) => (
          <ListRow
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`${name}.title`)}
            subtitle={t(`${name}.subtitle`)}
          />
        ))}
      </ListCard>
      <ConfirmSheet
        {...sheet}
        isDestructive
        title={t('confirmTitle')}
        message={t('confirmMessage')}
        confirmLabel={t('confirm')}
        cancelLabel={t('cancel')}
        onConfirm={confirmDeletion}
      />
    </ScrollScreen>
  );
}
