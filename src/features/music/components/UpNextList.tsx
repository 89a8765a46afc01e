import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/primitives/Button';
import {Separator} from '../../../components/primitives/Separator';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {playSongAt} from '../playerThunks';
import {SongRow} from './SongRow';

const PAGE_SIZE = 20;

export function UpNextList(): ReactElement {
  const {t} = useTranslation('player');
  const dispatch = useAppDispatch();
  const queue = useAppSelector(state => state.player.queue);
  const firstIndex = useAppSelector(state => state.player.currentIndex + 1);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const songs = queue?.songs.slice(firstIndex) ?? [];

  return (
    <View>
      <Separator label={t('upNext', {count: songs.length})} />
      {songs.slice(0, visibleCount).map((song, offset) => (
        <SongRow
          key={firstIndex + offset}
          song={song}
          onPress={() => dispatch(playSongAt(firstIndex + offset))}
        />
      ))}
      {songs.length > visibleCount && (
        <Button
          variant="text"
          label={t('showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
