import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getDoorsAt} from '@stublight/domain/concerts/concertDay';
import {getCountdownParts} from '@stublight/domain/concerts/countdown';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {AppText} from '../../../components/primitives/AppText';
import {useCurrentMinute} from '../../../components/useCurrentMinute';

/** Counts down to the doors, then to the start. It re-renders each minute, so it holds nothing else. */
export function TimeUntilStart({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement | null {
  const {t} = useTranslation('concertDay', {keyPrefix: 'timeUntil'});
  const nowMs = useCurrentMinute();
  const doorsAt = getDoorsAt(concert);
  const isBeforeDoors = doorsAt !== null && nowMs < doorsAt;
  if (!isBeforeDoors && concert.datePrecision !== 'time') return null;

  const targetAt = isBeforeDoors ? doorsAt : concert.startAt;
  const {hours, minutes} = getCountdownParts(targetAt, nowMs);
  const duration = compact([
    hours && t('hours', {hours}),
    minutes && t('minutes', {minutes}),
  ]).join(' ');
  return (
    <AppText role="timer" variant="caption" color="emphasis">
      {nowMs < targetAt
        ? t(isBeforeDoors ? 'doors' : 'start', {duration})
        : t('started')}
    </AppText>
  );
}
