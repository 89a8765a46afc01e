import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {UnsyncedNotice} from '../../../components/feedback/UnsyncedNotice';
import {ListRow} from '../../../components/primitives/ListRow';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {countUnsyncedItems} from '../../../database/queries/unsyncedQueries';
import {useDatabaseQuery} from '../../../database/useDatabaseQuery';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {sessionEnded, tokenDiscarded} from '../../../store/sessionSlice';
import {useFileCheck} from '../../../sync/useFileCheck';

export function SignOutRow(): ReactElement {
  const {t} = useTranslation('account', {keyPrefix: 'signOut'});
  const dispatch = useAppDispatch();
  const token = useAppSelector(state => state.session.token);
  const unsyncedCounts = useDatabaseQuery(countUnsyncedItems, useFileCheck());
  const [sheet, openSheet] = useSheet();
  const variant = unsyncedCounts?.length === 0 ? 'synced' : 'unsynced';

  function signOut(): void {
    dispatch(sessionEnded('signedOut'));
    if (token) dispatch(tokenDiscarded(token));
  }

  return (
    <>
      <ListRow
        icon="logout"
        tone="neutral"
        title={t('action')}
        trailing={null}
        onPress={openSheet}
      />
      {unsyncedCounts && (
        <ConfirmSheet
          {...sheet}
          title={t(`${variant}.title`)}
          message={t(`${variant}.message`)}
          confirmLabel={t(`${variant}.confirm`)}
          isDestructive={variant === 'unsynced'}
          onConfirm={signOut}>
          {variant === 'unsynced' && <UnsyncedNotice counts={unsyncedCounts} />}
        </ConfirmSheet>
      )}
    </>
  );
}
