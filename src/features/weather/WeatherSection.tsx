import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {isInForecastRange} from '@stublight/domain/weather/forecastWindow';
import {Notice, OfflineNotice} from '../../components/feedback/Notice';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {Section} from '../../components/layout/Section';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useClockValue} from '../../components/useClockValue';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import {useCapabilities} from '../../store/capabilitiesApi';
import {useIsOnline} from '../../store/hooks';
import {RADII} from '../../theme/metrics';
import {ForecastCard} from './components/ForecastCard';
import {useConcertForecast} from './useConcertForecast';

export function WeatherSection({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement | null {
  const {t} = useTranslation('weather');
  const capabilities = useCapabilities();
  const isInRange = useClockValue(nowMs => isInForecastRange(concert, nowMs));
  if (capabilities?.weather === false || !isInRange) return null;
  return (
    <Section icon="weather-partly-cloudy" title={t('title')}>
      <ConcertForecast concert={concert} />
    </Section>
  );
}

function ConcertForecast({concert}: {concert: ResolvedConcert}): ReactElement {
  const {t} = useTranslation(['weather', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const {id: venueId, lat, lng} = concert.venue;
  const hasLocation = lat !== null && lng !== null;
  const {hours, error, isFetching, refetch} = useConcertForecast(concert);

  if (!isOnline) return <OfflineNotice message={t('offline')} />;
  if (!hasLocation) {
    return (
      <Notice
        tone="neutral"
        icon="map-marker-question-outline"
        message={t('noLocation')}
        action={{
          label: t('locateVenue'),
          onPress: () => navigation.navigate('VenueLocation', {venueId}),
        }}
      />
    );
  }
  if (hours) return <ForecastCard concert={concert} hours={hours} />;
  if (isFetching) {
    return (
      <Skeleton>
        <SkeletonBlock height={240} borderRadius={RADII.card} />
      </Skeleton>
    );
  }
  return (
    <Notice
      tone="warning"
      message={getErrorMessage(error, 'weather')}
      action={{label: t('common:retry'), onPress: refetch}}
    />
  );
}
