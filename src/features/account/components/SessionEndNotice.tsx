import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import {useAppSelector} from '../../../store/hooks';

export function SessionEndNotice(): ReactElement | null {
  const {t} = useTranslation('auth');
  const endReason = useAppSelector(({session}) =>
    session.isExpired ? 'expired' : session.endReason,
  );
  if (endReason === null || endReason === 'signedOut') return null;
  return <Notice message={t(`sessionEnd.${endReason}`)} />;
}
