import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {useShowToast} from '../../../components/feedback/ToastProvider';
import {Button} from '../../../components/primitives/Button';
import {useSheet} from '../../../components/sheets/useSheet';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import {useAppDispatch} from '../../../store/hooks';
import {attachTickets} from '../../attachments/attachTickets';
import type {Ticket} from '../useTicketQueue';
import {ConcertPickerSheet} from './ConcertPickerSheet';
import {ManualEntryButton} from './ManualEntryButton';

/** What to do with a ticket that matched a concert, or that could not be read. */
export function TicketActions({
  ticket: {draft, match},
}: {
  ticket: Ticket;
}): ReactElement {
  const {t} = useTranslation('extraction', {keyPrefix: 'scan'});
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [pickerSheet, openPickerSheet] = useSheet();
  const [isAttaching, setIsAttaching] = useState(false);
  const {ticketFiles = []} = draft;

  async function attachTo({id: concertId}: ResolvedConcert): Promise<void> {
    setIsAttaching(true);
    try {
      await dispatch(attachTickets(concertId, ticketFiles));
      navigation.replace('ConcertDetail', {concertId});
    } catch (error) {
      showToast({message: getErrorMessage(error, 'attachments')});
      setIsAttaching(false);
    }
  }

  if (match) {
    return (
      <>
        <Button
          icon={ticketFiles.length > 0 ? 'paperclip' : 'arrow-right'}
          label={t(ticketFiles.length > 0 ? 'attachToMatch' : 'openMatch')}
          isLoading={isAttaching}
          onPress={() => attachTo(match.concert)}
        />
        <Button
          variant="secondary"
          icon="plus"
          label={t('addAsNew')}
          onPress={() => navigation.replace('AddConcert', {draft})}
        />
      </>
    );
  }
  return (
    <>
      {ticketFiles.length > 0 && (
        <Button
          icon="paperclip"
          label={t('attachToConcert')}
          isLoading={isAttaching}
          onPress={openPickerSheet}
        />
      )}
      <ManualEntryButton draft={draft} />
      <ConcertPickerSheet {...pickerSheet} onSelect={attachTo} />
    </>
  );
}
