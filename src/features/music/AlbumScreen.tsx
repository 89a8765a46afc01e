import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, ScrollScreen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../routes';
import {AppleMusicButton} from './components/AppleMusicButton';
import {CoverImage} from './components/CoverImage';
import {SongList} from './components/SongList';
import {SongListFallback} from './components/SongListFallback';
import {HEADER_COVER_SIZE, SongListHeader} from './components/SongListHeader';
import {musicApi} from './musicApi';

export function AlbumScreen({route}: ScreenProps<'Album'>): ReactElement {
  const {t} = useTranslation('music');
  const albumQuery = musicApi.useGetAlbumQuery(route.params.albumId);
  const album = albumQuery.currentData;

  if (album === undefined) {
    return (
      <ScrollScreen title={t('album.title')}>
        <SongListFallback
          query={albumQuery}
          offlineMessage={t('album.offline')}
        />
      </ScrollScreen>
    );
  }

  const queue = {id: album.catalogId, songs: album.songs};
  return (
    <Screen title={t('album.title')}>
      <SongList
        queue={queue}
        isNumbered
        header={
          <SongListHeader
            cover={
              <CoverImage url={album.artworkUrl} size={HEADER_COVER_SIZE} />
            }
            title={album.title}
            subtitle={compact([album.artistName, album.releaseYear]).join(
              ' · ',
            )}
            queue={queue}
          />
        }
        footer={<AppleMusicButton url={album.albumUrl} />}
      />
    </Screen>
  );
}
