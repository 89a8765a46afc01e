import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {IconButton} from '../../../components/primitives/IconButton';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
import {editConcertFields} from '../../../database/mutations/updateConcert';
import {usePlatform} from '../../../platform/PlatformContext';

export function ConcertToolbarActions({
  concert,
  onOpenMenu,
}: {
  concert: ResolvedConcert;
  onOpenMenu: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {haptics} = usePlatform();
  const runMutation = useDatabaseMutation();
  const {id: concertId, favourite} = concert;

  function toggleFavourite(): void {
    haptics.playSelection();
    runMutation((database, nowMs) =>
      editConcertFields(database, concertId, {favourite: !favourite}, nowMs),
    );
  }

  return (
    <>
      <IconButton
        role="checkbox"
        aria-checked={favourite}
        icon={favourite ? 'heart' : 'heart-outline'}
        color={favourite ? 'warning' : 'text'}
        label={t('favourite')}
        onPress={toggleFavourite}
      />
      <IconButton
        icon="pencil-outline"
        label={t('edit')}
        onPress={() => navigation.navigate('EditConcert', {concertId})}
      />
      <IconButton
        icon="dots-horizontal"
        label={t('more')}
        onPress={onOpenMenu}
      />
    </>
  );
}
