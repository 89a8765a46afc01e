import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {hasKnownDay} from '@stublight/domain/concerts/concertSchedule';
import type {
  LineupEntry,
  ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {ArtistImage} from '../../../components/artwork/ArtistImage';
import {Section} from '../../../components/layout/Section';
import {Button} from '../../../components/primitives/Button';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {NextDayButton} from './NextDayButton';

const COLLAPSED_ENTRY_COUNT = 6;

export function LineupSection({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement {
  const {t} = useTranslation(['concertDetail', 'concertForm']);
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = isExpanded
    ? concert.lineup
    : concert.lineup.slice(0, COLLAPSED_ENTRY_COUNT);

  function formatRole({role, wasSeen}: LineupEntry): string | undefined {
    if (!wasSeen) return t('notSeen');
    if (concert.festivalName !== null && role === 'support') return undefined;
    return t(`concertForm:role.${role}`);
  }

  return (
    <Section icon="account-music-outline" title={t('lineup')}>
      <ListCard>
        {entries.map(entry => (
          <ListRow
            key={entry.artist.id}
            title={entry.artist.name}
            subtitle={formatRole(entry)}
            leading={<ArtistImage artist={entry.artist} size={40} isRound />}
            onPress={() =>
              navigation.push('Artist', {artistId: entry.artist.id})
            }
          />
        ))}
        {entries.length < concert.lineup.length && (
          <Button
            variant="text"
            label={t('showAllArtists', {count: concert.lineup.length})}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
      {concert.festivalName !== null && hasKnownDay(concert) && (
        <NextDayButton concert={concert} />
      )}
    </Section>
  );
}
