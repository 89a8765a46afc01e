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

/** Puts what the concert has above the prompts for what it lacks. */
function ConcertSections({concert}: {concert: ResolvedConcert}): ReactElement {
  const isAttended = concert.status === 'attended';
  const leadsWithPhotos = isAttended && concert.cover !== null;
  const leadsWithLineup =
    concert.festivalName !== null || (isAttended && !leadsWithPhotos);
  const lineupAndCompanions = (
    <>
      <LineupSection concert={concert} />
      <CompanionsSection companions={concert.companions} />
    </>
  );
  const details = (
    <>
      <ConcertTicket concert={concert} />
      <SharedNotice concert={concert} />
      {leadsWithLineup && lineupAndCompanions}
      <WeatherSection concert={concert} />
      <RemindersSection concert={concert} />
      <SetlistSection concert={concert} />
    </>
  );
  // `details` moves, so that `AttachmentsSection` stays mounted while it adds the first photos.
  return (
    <>
      <DoorTicket concert={concert} />
      {!leadsWithPhotos && details}
      <AttachmentsSection concert={concert} />
      {leadsWithPhotos && details}
      <NotesSection concert={concert} />
      {!leadsWithLineup && lineupAndCompanions}
      <VenueMapSection venue={concert.venue} />
    </>
  );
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
          <ConcertSections concert={concert} />
          <ConcertMenu {...menuSheet} concert={concert} />
        </HeroScreen>
      )}
    </ConcertLoader>
  );
}
