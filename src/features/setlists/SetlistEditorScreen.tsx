import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type ScrollView} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import type {SetlistSong} from '@stublight/domain/setlists/parseSetlistText';
import {ConcertLoader} from '../../components/concerts/ConcertLoader';
import {Notice} from '../../components/feedback/Notice';
import {ListSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {Chip} from '../../components/primitives/Chip';
import {ChipRow} from '../../components/primitives/ChipRow';
import {IconButton} from '../../components/primitives/IconButton';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useDatabaseMutation} from '../../components/useDatabaseMutation';
import {restoreConcert} from '../../database/mutations/updateConcert';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {EditableSetlist} from './components/EditableSetlist';
import {SongComposer} from './components/SongComposer';
import {selectSetlistItems} from './queries/setlistQueries';
import {useSetlistActions} from './useSetlistActions';

interface SetlistEditorProps {
  concert: ResolvedConcert;
  isDeleted: boolean;
  initialArtistId: string | undefined;
}

function SetlistEditor({
  concert,
  isDeleted,
  initialArtistId,
}: SetlistEditorProps): ReactElement {
  const {t} = useTranslation(['setlists', 'common']);
  const navigation = useAppNavigation();
  const runMutation = useDatabaseMutation();
  const scrollRef = useAnimatedRef<ScrollView>();
  const shouldScrollToEndRef = useRef(false);
  const [selectedArtistId, setSelectedArtistId] = useState(initialArtistId);
  const artists = concert.lineup.map(entry => entry.artist);
  const artist =
    artists.find(({id}) => id === selectedArtistId) ?? concert.headliner;
  const setlistKey = {concertId: concert.id, artistId: artist.id};
  const items = useDatabaseQuery(selectSetlistItems, setlistKey);
  const actions = useSetlistActions(setlistKey);

  function appendTypedSongs(songs: SetlistSong[]): Promise<boolean> {
    shouldScrollToEndRef.current = true;
    return actions.appendSongs(songs);
  }

  function restoreDeletedConcert(): void {
    runMutation((database, nowMs) =>
      restoreConcert(database, concert.id, nowMs),
    );
  }

  function revealAppendedSong(): void {
    if (shouldScrollToEndRef.current) scrollRef.current?.scrollToEnd();
    shouldScrollToEndRef.current = false;
  }

  return (
    <Screen
      title={t('title')}
      headerAction={
        <IconButton
          icon="check"
          color="accentText"
          label={t('common:done')}
          onPress={navigation.goBack}
        />
      }
      footer={
        <>
          {isDeleted && (
            <Notice
              tone="warning"
              icon="trash-can-outline"
              message={t('deleted.message')}
              action={{
                label: t('deleted.restore'),
                onPress: restoreDeletedConcert,
              }}
            />
          )}
          <SongComposer
            setlistKey={setlistKey}
            existingSongs={items ?? []}
            onAdd={appendTypedSongs}
          />
        </>
      }>
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={revealAppendedSong}
        contentContainerStyle={styles.content}>
        {artists.length > 1 && (
          <ChipRow>
            {artists.map(({id, name}) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                isSelected={id === artist.id}
                onPress={() => setSelectedArtistId(id)}
              />
            ))}
          </ChipRow>
        )}
        {items === undefined ? (
          <ListSkeleton />
        ) : (
          <EditableSetlist
            artist={artist}
            items={items}
            actions={actions}
            scrollRef={scrollRef}
          />
        )}
      </Animated.ScrollView>
    </Screen>
  );
}

export function SetlistEditorScreen({
  route,
}: ScreenProps<'SetlistEditor'>): ReactElement {
  const {concertId, artistId} = route.params;
  return (
    <ConcertLoader concertId={concertId} isForm>
      {(concert, isDeleted) => (
        <SetlistEditor
          concert={concert}
          isDeleted={isDeleted}
          initialArtistId={artistId}
        />
      )}
    </ConcertLoader>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 4,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: 12,
  },
});
