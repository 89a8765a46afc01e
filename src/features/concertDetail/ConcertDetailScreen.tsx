import type {ReactElement} from 'react';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {CompanionsSection} from '../../components/concerts/CompanionsSection';
import {ConcertLoader} from '../../components/concerts/ConcertLoader';
import {HeroScreen} from '../../components/layout/HeroScreen';
import {useSheet} from '../../components/sheets/useSheet';
import type {ScreenProps} from '../../routes';
import {AttachmentsSection} from '../attachments/AttachmentsSection';
import {ConcertCover} from '../attachments/ConcertCover';
import {DoorTicket} from '../concertDay/DoorTicket';
import {VenueMapSection} from '../map/VenueMapSection';
import {RemindersSection} from '../reminders/RemindersSection';
import {SetlistSection} from '../setlists/SetlistSection';
import {SharedNotice} from '../sharing/SharedNotice';
import {WeatherSection} from '../weather/WeatherSection';
import {ConcertActionBar} from './components/ConcertActionBar';
import {ConcertHeadline} from './components/ConcertHeadline';
import {ConcertMenu} from './components/ConcertMenu';
import {ConcertTicket} from './components/ConcertTicket';
import {ConcertToolbarActions} from './components/ConcertToolbarActions';
import {LineupSection} from './components/LineupSection';
import {NotesSection} from './components/NotesSection';

function leadsWithPhotos({status, cover}: ResolvedConcert): boolean {
  return status === 'attended' && cover !== null;
}

export function ConcertDetailScreen({
  route,
}: ScreenProps<'ConcertDetail'>): ReactElement {
  const [menuSheet, openMenuSheet] = useSheet();
  return (
    <ConcertLoader concertId={route.params.concertId}>
      {concert => (
        <HeroScreen
          title={getConcertTitle(concert)}
          artwork={<ConcertCover concert={concert} />}
          heroContent={<ConcertHeadline concert={concert} />}
          toolbarActions={
            <ConcertToolbarActions
              concert={concert}
              onOpenMenu={openMenuSheet}
            />
          }
          footer={<ConcertActionBar concert={concert} />}>
          <DoorTicket concert={concert} />
          {!leadsWithPhotos(concert) && <ConcertTicket concert={concert} />}
          {concert.status === 'attended' && (
            <AttachmentsSection concert={concert} />
          )}
          {leadsWithPhotos(concert) && <ConcertTicket concert={concert} />}
          <SharedNotice concert={concert} />
          {concert.festivalName !== null && <LineupSection concert={concert} />}
          <WeatherSection concert={concert} />
          <RemindersSection concert={concert} />
          <SetlistSection concert={concert} />
          {concert.status !== 'attended' && (
            <AttachmentsSection concert={concert} />
          )}
          <NotesSection concert={concert} />
          {concert.festivalName === null && <LineupSection concert={concert} />}
          <CompanionsSection companions={concert.companions} />
          <VenueMapSection venue={concert.venue} />
          <ConcertMenu {...menuSheet} concert={concert} />
        </HeroScreen>
      )}
    </ConcertLoader>
  );
}
