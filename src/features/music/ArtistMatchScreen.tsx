import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CatalogArtist} from '@stublight/domain/music/catalogSchemas';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {SearchField} from '../../components/forms/SearchField';
import {ScrollScreen} from '../../components/layout/Screen';
import {AppText} from '../../components/primitives/AppText';
import {Button} from '../../components/primitives/Button';
import {useDatabaseMutation} from '../../components/useDatabaseMutation';
import {selectArtist} from '../../database/queries/artistQueries';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {useAppDispatch} from '../../store/hooks';
import {ArtistMatchResults} from './components/ArtistMatchResults';
import {setArtistMatch} from './matchArtists';
import {closeArtistQueue} from './playerThunks';

export function ArtistMatchScreen({
  route,
  navigation,
}: ScreenProps<'ArtistMatch'>): ReactElement {
  const {t} = useTranslation('music');
  const dispatch = useAppDispatch();
  const runMutation = useDatabaseMutation();
  const showToast = useShowToast();
  const artist = useDatabaseQuery(selectArtist, route.params.artistId);
  const [typedText, setTypedText] = useState<string>();
  if (!artist) return <ScrollScreen title={t('match.title')} />;

  const text = typedText ?? artist.name;

  const saveMatch = async (match: CatalogArtist | null): Promise<void> => {
    const isSaved = await runMutation((database, nowMs) =>
      setArtistMatch(database, artist.id, match, nowMs),
    );
    if (!isSaved) return;
    dispatch(closeArtistQueue(artist.id));
    showToast({message: match ? t('match.saved') : t('match.removed')});
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <ScrollScreen
      title={t('match.title')}
      footer={
        artist.catalogId !== null && (
          <Button
            variant="secondary"
            icon="link-variant-off"
            label={t('match.remove')}
            onPress={() => saveMatch(null)}
          />
        )
      }>
      <AppText color="textSubtle">
        {t('match.description', {name: artist.name})}
      </AppText>
      <SearchField
        label={t('match.searchLabel')}
        value={text}
        onChangeText={setTypedText}
      />
      <ArtistMatchResults
        text={text}
        currentCatalogId={artist.catalogId}
        onSelect={saveMatch}
      />
    </ScrollScreen>
  );
}
