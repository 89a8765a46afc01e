import {compact} from 'es-toolkit';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {toScheduleInput} from '@stublight/domain/concerts/concertSchedule';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {getForeignTimezoneLabel} from '../../../components/concerts/getForeignTimezoneLabel';
import {AppText} from '../../../components/primitives/AppText';
import {Chip} from '../../../components/primitives/Chip';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useFormatters} from '../../../i18n/useFormatters';
import {createThemedStyles} from '../../../theme/createThemedStyles';

/** The known times of the concert. A missing doors or start time opens the form. */
export function Timeline({concert}: {concert: ResolvedConcert}): ReactElement {
  const {t} = useTranslation('concertDay', {keyPrefix: 'times'});
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {formatTime} = useFormatters();
  const {startTime, endTime} = toScheduleInput(concert);
  const timezoneLabel = getForeignTimezoneLabel(concert);
  const times = compact([
    concert.doorsTime && ({name: 'doors', time: concert.doorsTime} as const),
    startTime && ({name: 'start', time: startTime} as const),
    endTime && ({name: 'end', time: endTime} as const),
  ]);

  return (
    <View style={styles.timeline}>
      <View style={styles.times}>
        {times.map(({name, time}, index) => (
          <Fragment key={name}>
            {index > 0 && <View style={styles.connector} />}
            <View accessible>
              <AppText
                variant="overline"
                color={name === 'start' ? 'emphasis' : 'textSubtle'}>
                {t(name)}
              </AppText>
              <AppText
                variant="monoLarge"
                color={name === 'start' ? 'emphasis' : 'text'}
                style={times.length > 2 ? styles.smallTime : styles.time}>
                {formatTime(time)}
              </AppText>
            </View>
          </Fragment>
        ))}
        {(concert.doorsTime === null || startTime === null) &&
          endTime === null && (
            <Chip
              icon="plus"
              label={t(startTime === null ? 'addStart' : 'addDoors')}
              onPress={() =>
                navigation.navigate('EditConcert', {
                  concertId: concert.id,
                  section: 'doorsTime',
                })
              }
            />
          )}
      </View>
      {timezoneLabel ? (
        <AppText variant="caption" color="textSubtle">
          {timezoneLabel}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  timeline: {
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  connector: {
    flex: 1,
    height: 1,
    marginTop: 14,
    backgroundColor: colors.outline,
  },
  time: {fontSize: 24, lineHeight: 30},
  smallTime: {fontSize: 19, lineHeight: 30},
}));
