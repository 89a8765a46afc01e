import {Fragment, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {Button} from '../../../components/primitives/Button';
import {Card} from '../../../components/primitives/Card';
import {Separator} from '../../../components/primitives/Separator';
import {Touchable} from '../../../components/primitives/Touchable';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';
import type {ArtistSetlist} from '../queries/setlistQueries';
import {SetlistHeading} from './SetlistHeading';
import {SongLine} from './SongLine';

const MAX_UNCOLLAPSED_SONG_COUNT = 10;
const COLLAPSED_SONG_COUNT = 7;

interface SetlistCardProps {
  setlist: ArtistSetlist;
  isArtistShown: boolean;
}

export function SetlistCard({
  setlist: {artist, items, firstHeardItemIds},
  isArtistShown,
}: SetlistCardProps): ReactElement {
  const {t} = useTranslation('setlists');
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && items.length > MAX_UNCOLLAPSED_SONG_COUNT;
  const visibleItems = isCollapsed
    ? items.slice(0, COLLAPSED_SONG_COUNT)
    : items;
  const isEverySongFirstHeard =
    items.length > 1 && firstHeardItemIds.length === items.length;
  const taggedItemIds = isEverySongFirstHeard ? [] : firstHeardItemIds;
  const firstHeardTag = {label: t('firstTimeLive'), color: 'emphasis'} as const;

  return (
    <Card style={styles.card}>
      {isArtistShown && (
        <SetlistHeading artist={artist} songCount={items.length} />
      )}
      {isEverySongFirstHeard && (
        <AppText variant="caption" color="emphasis" style={styles.song}>
          {t('allFirstTimeLive')}
        </AppText>
      )}
      {visibleItems.map((item, index) => (
        <Fragment key={item.id}>
          {item.isEncore !== (items[index - 1]?.isEncore ?? false) && (
            <Separator label={item.isEncore ? t('encore') : t('mainSet')} />
          )}
          <Touchable
            onPress={() =>
              navigation.push('Song', {title: item.title, artistId: artist.id})
            }
            style={[styles.song, styles.songButton]}>
            <SongLine
              song={item}
              index={index}
              tag={taggedItemIds.includes(item.id) ? firstHeardTag : undefined}
            />
          </Touchable>
        </Fragment>
      ))}
      {isCollapsed && (
        <Button
          isCompact
          variant="text"
          label={t('showAll', {count: items.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 9},
  song: {paddingVertical: 6},
  songButton: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
});
