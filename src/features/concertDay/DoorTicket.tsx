import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {isConcertDay} from '@stublight/domain/concerts/concertDay';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {useClockValue} from '../../components/useClockValue';
import {RADII} from '../../theme/metrics';
import {TicketStub} from './components/TicketStub';

/** Leads a concert's page on its day. */
export function DoorTicket({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement | null {
  const isToday = useClockValue(nowMs => isConcertDay(concert, nowMs));
  if (!isToday) return null;
  return <TicketStub concert={concert} style={styles.stub} />;
}

const styles = StyleSheet.create({
  stub: {borderRadius: RADII.ticket},
});
