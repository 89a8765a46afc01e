import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import {useAnnouncement} from '../../../components/feedback/useAnnouncement';
import {Button} from '../../../components/primitives/Button';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import type {LibrarySave} from '../useLibrarySave';

export function LibrarySaveButton({
  saveToLibrary,
  isSaving,
  error,
}: LibrarySave): ReactElement {
  const {t} = useTranslation('playlists');
  const errorMessage = error ? getErrorMessage(error, 'music') : undefined;
  useAnnouncement(errorMessage);
  return (
    <>
      {errorMessage ? <Notice tone="warning" message={errorMessage} /> : null}
      <Button
        icon="playlist-plus"
        label={t('save')}
        isLoading={isSaving}
        onPress={saveToLibrary}
      />
    </>
  );
}
