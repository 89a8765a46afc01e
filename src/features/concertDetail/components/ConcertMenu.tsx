import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {DeleteConcertSheet} from '../../../components/concerts/DeleteConcertSheet';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import type {SheetState} from '../../../components/sheets/Sheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {useAppNavigation} from '../../../components/useAppNavigation';

export function ConcertMenu({
  concert,
  ...menuSheet
}: SheetState & {concert: ResolvedConcert}): ReactElement {
  const {t} = useTranslation('concertDetail');
  const navigation = useAppNavigation();
  const [deleteSheet, openDeleteSheet] = useSheet();
  const {headliner, venue} = concert;

  return (
    <>
      <ActionSheet
        {...menuSheet}
        title={getConcertTitle(concert)}
        actions={[
          {
            icon: 'account-music-outline',
            title: t('openArtist'),
            subtitle: headliner.name,
            onPress: () => navigation.push('Artist', {artistId: headliner.id}),
          },
          {
            icon: 'map-marker-outline',
            title: t('openVenue'),
            subtitle: venue.name,
            onPress: () => navigation.push('Venue', {venueId: venue.id}),
          },
          {
            icon: 'trash-can-outline',
            tone: 'error',
            title: t('delete'),
            onPress: openDeleteSheet,
          },
        ]}
      />
      <DeleteConcertSheet
        {...deleteSheet}
        concertId={concert.id}
        onLeaveScreen={navigation.goBack}
      />
    </>
  );
}
