import {compact, sortBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ARTWORK_PALETTES} from '@stublight/domain/artwork/palettes';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {CityCount, NameCount} from '@stublight/domain/stats/rankings';
import {Starburst} from '../../../components/artwork/Starburst';
import {DisplayText} from '../../../components/primitives/DisplayText';
import {Touchable} from '../../../components/primitives/Touchable';
import {useFormatters} from '../../../i18n/useFormatters';
import {RADII} from '../../../theme/metrics';
import type {StatsOverview} from '../queries/selectStatsOverview';

const {yolk, candy, lagoon} = ARTWORK_PALETTES;

const MAX_LARGE_NAME_LENGTH = 14;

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
        maxFontSize={place.name.length > MAX_LARGE_NAME_LENGTH ? 8.5 : 11.5}
        maxWidth={maxWidth}
        style={{maxWidth, color}}>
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
    <Starburst size={86} palette={yolk} fill="primary">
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
        <StampText place={place} maxWidth={108} color={lagoon.primary} />
      </View>
    </View>
  );
}

const STAMPS = [
  {Stamp: SealStamp, style: {top: 0, right: 0, transform: [{rotate: '11deg'}]}},
  {
    Stamp: RectangularStamp,
    style: {bottom: 0, right: 30, transform: [{rotate: '-6deg'}]},
  },
  {
    Stamp: RoundStamp,
    style: {top: 8, left: 0, transform: [{rotate: '-12deg'}]},
  },
];
const SOLE_STAMP = {
  Stamp: SealStamp,
  style: {top: 30, right: 40, transform: [{rotate: '11deg'}, {scale: 1.55}]},
};

/** Returns the top cities, then the top venues if stamps remain. The rectangle takes the longer name. */
function listStampedPlaces({
  cities,
  venues,
}: StatsOverview): Omit<CityCount, 'country'>[] {
  const topVenues = venues
    .slice(0, STAMPS.length)
    .map(venue => ({...venue, venueIds: [venue.id]}));
  const [topPlace, ...otherPlaces] = [...cities, ...topVenues].slice(
    0,
    STAMPS.length,
  );
  return compact([
    topPlace,
    ...sortBy(otherPlaces, [({name}) => -name.length]),
  ]);
}

interface PlaceStampsProps {
  overview: StatsOverview;
  onOpen?: (filter: ConcertFilter, label: string) => void;
}

/** Passport stamps, for a dark surface. */
export function PlaceStamps({
  overview,
  onOpen,
}: PlaceStampsProps): ReactElement {
  const {t} = useTranslation('stats');
  const places = listStampedPlaces(overview);
  const stamps = places.length === 1 ? [SOLE_STAMP] : STAMPS;
  return (
    <View style={styles.stamps}>
      {stamps.map(({Stamp, style}, index) => {
        const place = places[index];
        if (place === undefined) return null;
        const {name, venueIds, concertCount} = place;
        return (
          <View key={index} style={[styles.stamp, style]}>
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
  stamps: {width: 168, height: 152},
  stamp: {position: 'absolute'},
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
  rectangleSize: {width: 124, height: 58},
});
