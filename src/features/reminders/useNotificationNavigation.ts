import {useEffect} from 'react';
import {useAppNavigation} from '../../components/useAppNavigation';
import {usePlatform} from '../../platform/PlatformContext';
import {useHasDiaryScreens} from '../../store/hooks';

/** Opens the concert of a pressed notification, or its morning-after sheet. */
export function useNotificationNavigation(): void {
  const navigation = useAppNavigation();
  const {notifier} = usePlatform();
  const hasDiaryScreens = useHasDiaryScreens();

  useEffect(() => {
    if (!hasDiaryScreens) return;
    return notifier.subscribeToPresses(({kind, concertId}) =>
      navigation.navigate(
        kind === 'morningAfter' ? 'MorningAfter' : 'ConcertDetail',
        {concertId},
      ),
    );
  }, [hasDiaryScreens, navigation, notifier]);
}
