import {difference, union, xor} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import {
  getArtworkSeed,
  getConcertTitle,
} from '@stublight/domain/concerts/resolvedConcert';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {DateBlock} from '../../../components/concerts/DateBlock';
import {Card} from '../../../components/primitives/Card';
import {Chip} from '../../../components/primitives/Chip';
import {ChipGroup} from '../../../components/primitives/ChipRow';
import {ListRow} from '../../../components/primitives/ListRow';
import {RadioIcon} from '../../../components/primitives/RadioIcon';
import {Touchable} from '../../../components/primitives/Touchable';
import type {PhotoMatch} from '../planPhotoImport';
import type {ChoiceProps} from './ChoiceProps';
import {LimitNotice} from './LimitNotice';
import {PhotoStrip} from './PhotoStrip';

interface MatchCardProps extends ChoiceProps {
  match: PhotoMatch;
  /** Opens the choice of single photos. */
  onOpen: () => void;
}

export function MatchCard({
  match,
  onOpen,
  choices,
  onChoose,
}: MatchCardProps): ReactElement {
  const {t} = useTranslation(['photoImport', 'diary']);
  const {concert, otherConcerts, photos, photosToAdd, pin} = match;
  const title = getConcertTitle(concert);
  const uris = photos.map(photo => photo.uri);
  const isIncluded = difference(uris, choices.excludedUris).length > 0;
  const isPinned = choices.pinnedConcertIds.includes(concert.id);

  function movePhotos(concertId: string): void {
    const movedEntries = uris.map(uri => [uri, concertId] as const);
    onChoose({
      concertIdsByUri: {
        ...choices.concertIdsByUri,
        ...Object.fromEntries(movedEntries),
      },
    });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        role="checkbox"
        aria-checked={isIncluded}
        title={title}
        subtitle={`${t('diary:photoCount', {count: photosToAdd.length})} · ${concert.venue.city || concert.venue.name}, ${getLocalYear(concert.localDate)}`}
        leading={
          <DateBlock
            date={concert}
            palette={getArtworkPalette(getArtworkSeed(concert))}
            surface="card"
          />
        }
        trailing={<RadioIcon isSelected={isIncluded} />}
        onPress={() =>
          onChoose({
            excludedUris: (isIncluded ? union : difference)(
              choices.excludedUris,
              uris,
            ),
          })
        }
      />
      <Touchable
        aria-label={t('choosePhotos', {title})}
        onPress={onOpen}
        style={[styles.strip, !isIncluded && styles.excludedStrip]}>
        <PhotoStrip photos={photosToAdd.length > 0 ? photosToAdd : photos} />
      </Touchable>
      <LimitNotice match={match} />
      {(pin !== null || otherConcerts.length > 0) && (
        <ChipGroup>
          {otherConcerts.map(other => (
            <Chip
              key={other.id}
              icon="swap-horizontal"
              label={t('moveTo', {title: getConcertTitle(other)})}
              onPress={() => movePhotos(other.id)}
            />
          ))}
          {pin !== null && (
            <Chip
              role="checkbox"
              isSelected={isPinned}
              icon={isPinned ? 'map-marker-check' : 'map-marker-plus-outline'}
              label={t('pinVenue')}
              onPress={() =>
                onChoose({
                  pinnedConcertIds: xor(choices.pinnedConcertIds, [concert.id]),
                })
              }
            />
          )}
        </ChipGroup>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8, padding: 12, paddingTop: 2},
  strip: {marginTop: -8},
  excludedStrip: {opacity: 0.35},
});
