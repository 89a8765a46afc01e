import {useDatabase} from '@nozbe/watermelondb/react';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {LineupEntryInput} from '@stublight/domain/concerts/concertInput';
import {AppText} from '../../../components/primitives/AppText';
import {Button} from '../../../components/primitives/Button';
import {IconButton} from '../../../components/primitives/IconButton';
import {Sheet} from '../../../components/sheets/Sheet';
import {useDeferredSheetAction} from '../../../components/sheets/useDeferredSheetAction';
import {useSheet} from '../../../components/sheets/useSheet';
import {selectSetlistItems} from '../../setlists/queries/setlistQueries';

interface RemoveArtistButtonProps {
  concertId: string | undefined;
  entry: LineupEntryInput;
  onRemove: () => void;
  onCorrectName: () => void;
}

/** Asks first if the artist has songs in the concert's setlist. */
export function RemoveArtistButton({
  concertId,
  entry: {artist, replacedArtist = artist},
  onRemove,
  onCorrectName,
}: RemoveArtistButtonProps): ReactElement {
  const {t} = useTranslation('concertForm');
  const database = useDatabase();
  const [songCount, setSongCount] = useState(0);
  const [sheet, openSheet] = useSheet();
  const {closeThenRun, onHidden} = useDeferredSheetAction(sheet.onClose);

  async function requestRemoval(): Promise<void> {
    const artistId = replacedArtist.id;
    if (concertId === undefined || artistId === undefined) return onRemove();
    const items = await selectSetlistItems(database, {concertId, artistId});
    if (items.length === 0) return onRemove();
    setSongCount(items.length);
    openSheet();
  }

  return (
    <>
      <IconButton
        variant="plain"
        color="textSubtle"
        icon="close"
        label={t('remove', {name: artist.name})}
        onPress={requestRemoval}
        style={styles.button}
      />
      <Sheet
        {...sheet}
        title={t('removal.title')}
        onHidden={onHidden}
        footer={
          <>
            <Button
              label={t('removal.correctName')}
              onPress={() => closeThenRun(onCorrectName)}
            />
            <Button
              variant="destructive"
              label={t('removal.confirm', {count: songCount})}
              onPress={() => closeThenRun(onRemove)}
            />
          </>
        }>
        <AppText color="textSubtle">
          {t('removal.message', {name: artist.name, count: songCount})}
        </AppText>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {marginRight: -8},
});
