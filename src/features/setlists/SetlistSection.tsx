import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {EmptySection} from '../../components/layout/EmptySection';
import {Section} from '../../components/layout/Section';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import {SetlistCard} from './components/SetlistCard';
import {selectConcertSetlists} from './queries/setlistQueries';

export function SetlistSection({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement | null {
  const {t} = useTranslation(['setlists', 'common']);
  const navigation = useAppNavigation();
  const setlists = useDatabaseQuery(selectConcertSetlists, concert);
  if (setlists === undefined) return null;
  const isEmpty = setlists.length === 0;
  if (isEmpty && concert.status !== 'attended') return null;

  const openEditor = (): void =>
    navigation.navigate('SetlistEditor', {
      concertId: concert.id,
      artistId: setlists[0]?.artist.id,
    });
  if (isEmpty)
    return (
      <EmptySection
        icon="format-list-numbered"
        title={t('addSetlist')}
        subtitle={t('prompt')}
        onPress={openEditor}
      />
    );
  return (
    <Section
      icon="format-list-numbered"
      title={t('title')}
      action={{
        label: t('common:edit'),
        accessibilityLabel: t('editSetlist'),
        onPress: openEditor,
      }}>
      {setlists.map(setlist => (
        <SetlistCard
          key={setlist.artist.id}
          setlist={setlist}
          isArtistShown={
            setlists.length > 1 ||
            setlist.artist.name !== getConcertTitle(concert)
          }
        />
      ))}
    </Section>
  );
}
