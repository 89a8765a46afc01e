import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {formatVenueLabel} from '@stublight/domain/concerts/venueLabels';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {ArtworkBanner} from '../../../components/artwork/ArtworkBanner';
import {formatConcertStart} from '../../../components/concerts/formatConcertStart';
import {TicketCard} from '../../../components/concerts/TicketCard';
import {AppText} from '../../../components/primitives/AppText';
import {Button} from '../../../components/primitives/Button';
import {Touchable} from '../../../components/primitives/Touchable';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {selectAttachments} from '../../../database/queries/attachmentQueries';
import {useDatabaseQuery} from '../../../database/useDatabaseQuery';
import {useFormatters} from '../../../i18n/useFormatters';
import {ConcertCover} from '../../attachments/ConcertCover';
import {Countdown} from './Countdown';

function TicketButton({concertId}: {concertId: string}): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  const attachments = useDatabaseQuery(selectAttachments, concertId);
  const attachmentId = attachments?.find(({kind}) => kind === 'ticket')?.id;

  function openTicket(): void {
    if (attachmentId)
      navigation.navigate('AttachmentViewer', {concertId, attachmentId});
    else navigation.navigate('Attachments', {concertId});
  }

  return (
    <Button
      isCompact
      variant="tinted"
      icon="ticket-confirmation-outline"
      label={t('ticket')}
      onPress={openTicket}
    />
  );
}

export function NextConcertTicket({
  concert,
  today,
}: {
  concert: ResolvedConcert;
  today: string;
}): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const concertId = concert.id;
  const isThisYear = getLocalYear(concert.localDate) === getLocalYear(today);

  return (
    <TicketCard
      top={
        <Touchable
          onPress={() => navigation.navigate('ConcertDetail', {concertId})}>
          <ArtworkBanner
            artwork={<ConcertCover concert={concert} />}
            badge={t('nextShow')}
            scrimOpacity={0.9}
            style={styles.banner}>
            <AppText variant="heading" numberOfLines={2}>
              {getConcertTitle(concert)}
            </AppText>
            <AppText variant="caption">{`${formatVenueLabel(concert)} · ${formatConcertStart(concert, formatters, isThisYear ? 'upcoming' : 'full')}`}</AppText>
          </ArtworkBanner>
        </Touchable>
      }>
      <View style={styles.stub}>
        <Countdown concert={concert} />
        <TicketButton concertId={concertId} />
      </View>
    </TicketCard>
  );
}

const styles = StyleSheet.create({
  banner: {minHeight: 172},
  stub: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: 10,
  },
});
