import {useEffect} from 'react';
import {useAppNavigation} from '../../components/useAppNavigation';
import {usePlatform} from '../../platform/PlatformContext';
import {useAppSelector} from '../../store/hooks';

/** Opens the concert of a pressed notification. */
export function useNotificationNavigation(): void {
  const navigation = useAppNavigation();
  const {notifier} = usePlatform();
  const hasDiaryScreens = useAppSelector(
    ({session}) => session.token !== null && !session.isOnboarding,
  );

  useEffect(() => {
    if (!hasDiaryScreens) return;
    return notifier.subscribeToPresses(concertId =>
      navigation.navigate('ConcertDetail', {concertId}),
    );
  }, [hasDiaryScreens, navigation, notifier]);
}
