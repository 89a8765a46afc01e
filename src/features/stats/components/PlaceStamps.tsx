import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ARTWORK_PALETTES} from '@stublight/domain/artwork/palettes';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {NameCount} from '@stublight/domain/stats/rankings';
import {Starburst} from '../../../components/artwork/Starburst';
import {DisplayText} from '../../../components/primitives/DisplayText';
import {Touchable} from '../../../components/primitives/Touchable';
import {useFormatters} from '../../../i18n/useFormatters';
import {RADII} from '../../../theme/metrics';
import type {StatsOverview} from '../queries/selectStatsOverview';

const {yolk, candy, lagoon} = ARTWORK_PALETTES;

interface StampTextProps {
  place: NameCount;
  maxWidth: number;
  color: string;
}

function StampText({place, maxWidth, color}: StampTextProps): ReactElement {
  const {formatNumber} = useFormatters();
  return (
    <>
      <DisplayText
        align="center"
        numberOfLines={2}
        maxFontSize={11}
        maxWidth={maxWidth}
        style={[styles.name, {maxWidth, color}]}>
        {place.name.toUpperCase()}
      </DisplayText>
      <DisplayText maxFontSize={21} maxWidth={maxWidth} style={{color}}>
        {formatNumber(place.concertCount)}
      </DisplayText>
    </>
  );
}

function SealStamp({place}: {place: NameCount}): ReactElement {
  return (
    <Starburst size={88} palette={yolk} fill="primary">
      <StampText place={place} maxWidth={66} color={yolk.dark} />
    </Starburst>
  );
}

function RoundStamp({place}: {place: NameCount}): ReactElement {
  return (
    <View style={[styles.outerBorder, styles.round, styles.roundSize]}>
      <View style={[styles.innerBorder, styles.round, styles.dashed]}>
        <StampText place={place} maxWidth={60} color={candy.primary} />
      </View>
    </View>
  );
}

function RectangularStamp({place}: {place: NameCount}): ReactElement {
  return (
    <View style={[styles.outerBorder, styles.rectangle, styles.rectangleSize]}>
      <View style={[styles.innerBorder, styles.rectangle]}>
        <StampText place={place} maxWidth={96} color={lagoon.primary} />
      </View>
    </View>
  );
}

const STAMPS = [
  {Stamp: SealStamp, position: {top: 0, right: 0}, rotate: '11deg'},
  {Stamp: RectangularStamp, position: {bottom: 0, right: 10}, rotate: '-6deg'},
  {Stamp: RoundStamp, position: {top: 12, left: 0}, rotate: '-12deg'},
];

interface PlaceStampsProps {
  overview: StatsOverview;
  onOpen?: (filter: ConcertFilter, label: string) => void;
}

/** Passport stamps of the top cities, or of the top venues in a diary without cities. They need a dark surface. */
export function PlaceStamps({
  overview: {cities, venues},
  onOpen,
}: PlaceStampsProps): ReactElement {
  const {t} = useTranslation('stats');
  const places =
    cities.length > 0
      ? cities
      : venues.map(venue => ({...venue, venueIds: [venue.id]}));
  return (
    <View style={styles.stamps}>
      {STAMPS.map(({Stamp, position, rotate}, index) => {
        const place = places[index];
        if (place === undefined) return null;
        const {name, venueIds, concertCount} = place;
        return (
          <View
            key={index}
            style={[styles.stamp, position, {transform: [{rotate}]}]}>
            {onOpen ? (
              <Touchable
                aria-label={t('charts.bar', {name, count: concertCount})}
                onPress={() => onOpen({venueIds}, name)}>
                <Stamp place={place} />
              </Touchable>
            ) : (
              <Stamp place={place} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stamps: {width: 168, height: 148},
  stamp: {position: 'absolute'},
  name: {letterSpacing: 0.2},
  outerBorder: {padding: 2, borderWidth: 2},
  innerBorder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
  },
  dashed: {borderStyle: 'dashed'},
  round: {borderRadius: RADII.round, borderColor: candy.primary},
  roundSize: {width: 78, height: 78},
  rectangle: {borderRadius: 7, borderColor: lagoon.primary},
  rectangleSize: {width: 112, minHeight: 52},
});
