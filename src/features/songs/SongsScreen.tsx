import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HeardSongRow} from '../../components/concerts/HeardSongRow';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {PagedList} from '../../components/lists/PagedList';
import {ListCard} from '../../components/primitives/ListCard';
import {Separator} from '../../components/primitives/Separator';
import {selectSongPage} from '../../database/queries/songQueries';
import type {ScreenProps} from '../../routes';
import {FirstSyncGuard} from '../../sync/FirstSyncGuard';

export function SongsScreen({route}: ScreenProps<'Songs'>): ReactElement {
  const {t} = useTranslation('songs');
  return (
    <Screen title={t('list.title')}>
      <PagedList
        selectPage={selectSongPage}
        query={route.params}
        renderHeader={count => <Separator label={t('list.count', {count})} />}
        emptyState={
          <FirstSyncGuard>
            <EmptyState
              icon="music-note-outline"
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
            />
          </FirstSyncGuard>
        }
        renderItem={song => (
          <ListCard>
            <HeardSongRow song={song} artistId={route.params.artistId} />
          </ListCard>
        )}
      />
    </Screen>
  );
}
