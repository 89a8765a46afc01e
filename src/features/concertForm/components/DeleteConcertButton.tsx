import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DeleteConcertSheet} from '../../../components/concerts/DeleteConcertSheet';
import {IconButton} from '../../../components/primitives/IconButton';
import {useSheet} from '../../../components/sheets/useSheet';
import {useAppNavigation} from '../../../components/useAppNavigation';

/** Returns to the tabs, since the screen beneath the form is the deleted concert's. */
export function DeleteConcertButton({
  concertId,
}: {
  concertId: string;
}): ReactElement {
  const {t} = useTranslation('concertDetail');
  const navigation = useAppNavigation();
  const [deleteSheet, openDeleteSheet] = useSheet();
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="error"
        label={t('delete')}
        onPress={openDeleteSheet}
      />
      <DeleteConcertSheet
        {...deleteSheet}
        concertId={concertId}
        onLeaveScreen={navigation.popToTop}
      />
    </>
  );
}
