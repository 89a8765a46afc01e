import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {isVenueNamedAfterFestival} from '@stublight/domain/concerts/venueLabels';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {DatedRow, type RowSelectionProps} from './DatedRow';

interface PerformanceRowProps extends RowSelectionProps {
  concert: ResolvedConcert;
  artistId: string;
  /** False on the tour's own page. */
  showsTour?: boolean;
}

/** A concert in a list about one artist, where the venue and the year tell the rows apart. */
export function PerformanceRow({
  concert,
  artistId,
  showsTour = true,
  ...selectionProps
}: PerformanceRowProps): ReactElement {
  const {t} = useTranslation('diary');
  const {venue, headliner, festivalName, tourName, status} = concert;
  const entry = concert.lineup.find(({artist}) => artist.id === artistId);
  const isSupport = entry?.role === 'support' && headliner.id !== artistId;
  const occasion =
    festivalName ??
    (isSupport
      ? t('openedFor', {name: headliner.name})
      : showsTour && tourName);
  return (
    <DatedRow
      {...selectionProps}
      concert={concert}
      palette={getArtworkPalette({name: venue.name})}
      title={`${getLocalYear(concert.localDate)} · ${venue.name}`}
      titleSuffix=""
      caption={compact([
        venue.city,
        !isVenueNamedAfterFestival(concert) && occasion,
      ]).join(' · ')}
      warning={
        status === 'attended' && entry?.wasSeen === false
          ? t('missedSet')
          : undefined
      }
    />
  );
}
