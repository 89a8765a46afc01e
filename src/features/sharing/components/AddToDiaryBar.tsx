import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isUpcomingTicket,
  toDraftValues,
} from '@stublight/domain/sharing/sharedTicketInput';
import type {SharedTicket} from '@stublight/domain/sharing/sharingSchemas';
import {AppText} from '../../../components/primitives/AppText';
import {Button} from '../../../components/primitives/Button';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useCurrentMinute} from '../../../components/useCurrentMinute';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';
import {selectOwnConcertId} from '../queries/selectOwnConcertId';

export function AddToDiaryBar({
  ticket,
}: {
  ticket: SharedTicket;
}): ReactElement | null {
  const {t} = useTranslation('sharing', {keyPrefix: 'viewer'});
  const navigation = useAppNavigation();
  const isUpcoming = isUpcomingTicket(ticket, useCurrentMinute());
  const concertId = useTimeDependentQuery(selectOwnConcertId, ticket);
  if (concertId === undefined) return null;

  if (concertId !== null) {
    return (
      <>
        <AppText variant="caption" color="textSubtle" align="center">
          {t('inDiary')}
        </AppText>
        <Button
          icon="book-open-variant"
          label={t('openOwnConcert')}
          onPress={() => navigation.navigate('ConcertDetail', {concertId})}
        />
      </>
    );
  }
  if (ticket.isCancelled)
    return (
      <AppText variant="caption" color="textSubtle" align="center">
        {t('cancelled')}
      </AppText>
    );
  return (
    <>
      <AppText variant="caption" color="textSubtle" align="center">
        {t('addHint')}
      </AppText>
      <Button
        icon="hand-back-right"
        label={t(isUpcoming ? 'goingToo' : 'thereToo')}
        onPress={() =>
          navigation.navigate('AddConcert', {
            draft: {values: toDraftValues(ticket)},
          })
        }
      />
    </>
  );
}
