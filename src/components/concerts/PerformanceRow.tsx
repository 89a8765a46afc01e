import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {DatedRow, type RowSelectionProps} from './DatedRow';

interface PerformanceRowProps extends RowSelectionProps {
  concert: ResolvedConcert;
  artistId: string;
}

/** A concert in a list about one artist, where the venue and the year tell the rows apart. */
export function PerformanceRow({
  concert,
  artistId,
  ...selectionProps
}: PerformanceRowProps): ReactElement {
  const {t} = useTranslation('diary');
  const {venue, headliner, festivalName, tourName, status} = concert;
  const entry = concert.lineup.find(({artist}) => artist.id === artistId);
  const isSupport = entry?.role === 'support' && headliner.id !== artistId;
  const occasion =
    festivalName ??
    (isSupport ? t('openedFor', {name: headliner.name}) : tourName);
  return (
    <DatedRow
      {...selectionProps}
      concert={concert}
      palette={getArtworkPalette({name: venue.name})}
      title={`${getLocalYear(concert.localDate)} · ${venue.name}`}
      titleSuffix=""
      caption={compact([venue.city, occasion]).join(' · ')}
      warning={
        status === 'attended' && entry?.wasSeen === false
          ? t('missedSet')
          : undefined
      }
    />
  );
}
