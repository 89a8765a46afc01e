import {sortBy} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Notice} from '../../components/feedback/Notice';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {DiscardGuard} from '../../components/forms/DiscardGuard';
import {Screen} from '../../components/layout/Screen';
import {CardList} from '../../components/lists/CardList';
import {Button} from '../../components/primitives/Button';
import {Separator} from '../../components/primitives/Separator';
import {useSheet} from '../../components/sheets/useSheet';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import type {ScreenProps} from '../../routes';
import {useAppDispatch} from '../../store/hooks';
import {attachTickets} from '../attachments/attachTickets';
import {ModelConsentGate} from '../modelConsent/ModelConsentGate';
import {AvailabilityNotice} from './components/AvailabilityNotice';
import {BatchSummary} from './components/BatchSummary';
import {ConcertPickerSheet} from './components/ConcertPickerSheet';
import {TicketRow} from './components/TicketRow';
import {UndecidedTicketCard} from './components/UndecidedTicketCard';
import {useTicketQueue, type Ticket} from './useTicketQueue';
import {
  REVIEW_GROUPS,
  useTicketReview,
  type ReviewedTicket,
} from './useTicketReview';

/** Reads many tickets, and attaches each to its concert once the user confirms. */
function BatchScan({
  route,
  navigation,
}: ScreenProps<'ScanBatch'>): ReactElement {
  const {t} = useTranslation('extraction', {keyPrefix: 'batch'});
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const queue = useTicketQueue(route.params.files);
  const [reviewedTickets, setDecision] = useTicketReview(queue.tickets);
  const [pickerSheet, openPickerSheet] = useSheet();
  const [pickerTicket, setPickerTicket] = useState<Ticket>();
  const [isAttaching, setIsAttaching] = useState(false);
  const tickets = sortBy(reviewedTickets, [
    ({group}) => REVIEW_GROUPS.indexOf(group),
  ]);
  const matchedTickets = tickets.filter(({group}) => group === 'matched');
  const failedCount = tickets.filter(
    ({status, group}) => status === 'failed' && group === 'undecided',
  ).length;
  const isFinished = tickets.every(
    ({group}) => group === 'saved' || group === 'skipped',
  );

  async function attachMatchedTickets(): Promise<void> {
    setIsAttaching(true);
    for (const ticket of matchedTickets) {
      const {concert, draft} = ticket;
      try {
        await dispatch(
          attachTickets(concert?.id ?? '', draft.ticketFiles ?? []),
        );
        setDecision(ticket, {group: 'saved', concert});
      } catch (error) {
        showToast({message: getErrorMessage(error, 'attachments')});
      }
    }
    setIsAttaching(false);
  }

  function renderTicket(ticket: ReviewedTicket, index: number): ReactElement {
    const TicketView =
      ticket.group === 'undecided' ? UndecidedTicketCard : TicketRow;
    const count = tickets.filter(({group}) => group === ticket.group).length;
    return (
      <View style={styles.stack}>
        {tickets[index - 1]?.group !== ticket.group && (
          <Separator label={t(`groups.${ticket.group}`, {count})} />
        )}
        <TicketView
          ticket={ticket}
          onDecide={decision => setDecision(ticket, decision)}
          onPickConcert={() => {
            setPickerTicket(ticket);
            openPickerSheet();
          }}
        />
      </View>
    );
  }

  return (
    <Screen
      title={t('title')}
      backButton="close"
      footer={
        matchedTickets.length > 0 ? (
          <Button
            icon="paperclip"
            label={t('attach', {count: matchedTickets.length})}
            isLoading={isAttaching}
            onPress={attachMatchedTickets}
          />
        ) : (
          <Button
            variant={isFinished ? 'primary' : 'secondary'}
            label={t('done')}
            onPress={navigation.goBack}
          />
        )
      }>
      <CardList
        data={tickets}
        keyExtractor={({file}) => file.uri}
        getItemType={({group}) => group}
        renderItem={({item, index}) => renderTicket(item, index)}
        ListHeaderComponent={
          <View style={styles.stack}>
            <BatchSummary tickets={tickets} />
            {tickets.some(
              ({status}) => status === 'queued' || status === 'blocked',
            ) && <AvailabilityNotice remainingCount={queue.remainingCount} />}
            {failedCount > 0 && queue.isAvailable && (
              <Notice
                tone="warning"
                message={t('failed', {count: failedCount})}
                action={{label: t('retry'), onPress: queue.retryFailedTickets}}
              />
            )}
          </View>
        }
      />
      <ConcertPickerSheet
        {...pickerSheet}
        onSelect={concert =>
          pickerTicket && setDecision(pickerTicket, {group: 'matched', concert})
        }
      />
      <DiscardGuard hasUnsavedChanges={!isFinished} />
    </Screen>
  );
}

export function ScanBatchScreen(props: ScreenProps<'ScanBatch'>): ReactElement {
  return (
    <ModelConsentGate task="scans">
      <BatchScan {...props} />
    </ModelConsentGate>
  );
}

const styles = StyleSheet.create({
  stack: {gap: 12},
});
