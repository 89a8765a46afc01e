import {millisecondsInDay, millisecondsInHour} from 'date-fns/constants';
import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Circle, Svg} from 'react-native-svg';
import {ARTWORK_PALETTES} from '@stublight/domain/artwork/palettes';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {getConcertTitle} from '@stublight/domain/concerts/resolvedConcert';
import {PaletteSurface} from '../../../components/artwork/PaletteSurface';
import {Perforation} from '../../../components/artwork/Perforation';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import {DisplayText} from '../../../components/primitives/DisplayText';
import {Icon} from '../../../components/primitives/Icon';
import {Touchable} from '../../../components/primitives/Touchable';
import {useFormatters} from '../../../i18n/useFormatters';
import {RADII} from '../../../theme/metrics';
import {DarkThemeScope} from '../../../theme/ThemeContext';
import {formatYearComparison} from '../formatYearComparison';
import type {StatsOverview} from '../queries/selectStatsOverview';
import {PlaceStamps} from './PlaceStamps';

const RING_RADII = range(30, 330, 18);
const FILLER = '<'.repeat(40);

/** A line in the style of a passport's machine-readable zone. */
function CodeLine({
  text,
  detail,
}: {
  text: string;
  detail: string;
}): ReactElement {
  const isNarrow = useIsNarrowLayout();
  if (isNarrow)
    return (
      <AppText
        variant="monoSmall"
        style={styles.code}>{`${text} · ${detail}`}</AppText>
    );
  return (
    <View
      accessible
      role="img"
      aria-label={`${text}, ${detail}`}
      style={styles.codeLine}>
      <AppText
        variant="monoSmall"
        numberOfLines={1}
        style={[styles.code, styles.shrinking]}>
        {text}
      </AppText>
      <AppText
        variant="monoSmall"
        style={[styles.code, styles.fixed]}>{`<<${detail}`}</AppText>
      <View style={styles.filler}>
        <AppText variant="monoSmall" style={[styles.code, styles.fillerText]}>
          {FILLER}
        </AppText>
      </View>
    </View>
  );
}

function Summary({overview}: {overview: StatsOverview}): ReactElement {
  const {year, concertCount, yearCounts} = overview;
  const {t} = useTranslation('stats');
  const {formatNumber} = useFormatters();
  return (
    <View style={styles.summary}>
      <View style={styles.title}>
        <DarkThemeScope>
          <Icon name="ticket-confirmation" size={18} color="emphasis" />
          <AppText variant="overline" color="emphasis">
            {t('passport.title')}
          </AppText>
        </DarkThemeScope>
      </View>
      <DisplayText maxFontSize={68} maxWidth={165}>
        {formatNumber(concertCount)}
      </DisplayText>
      <View>
        <AppText variant="cardTitle">
          {year === null
            ? t('passport.concertsSince', {
                count: concertCount,
                year: yearCounts[0]?.period,
              })
            : t('passport.concertsIn', {count: concertCount, year})}
        </AppText>
        <AppText variant="caption">
          {year === null
            ? t('totals.fullDays', {
                count: Math.floor(
                  (overview.totalHours * millisecondsInHour) /
                    millisecondsInDay,
                ),
              })
            : formatYearComparison(yearCounts, year)}
        </AppText>
      </View>
    </View>
  );
}

interface PassportProps {
  overview: StatsOverview;
  /** Without it, nothing on the passport can be pressed. */
  onOpen?: (filter: ConcertFilter, label: string) => void;
}

export function Passport({overview, onOpen}: PassportProps): ReactElement {
  const {
    year,
    firstConcert,
    topArtists: [topArtist],
  } = overview;
  const {t} = useTranslation('stats');
  const {formatConcertDate} = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const palette =
    year === null ? ARTWORK_PALETTES.cobalt : ARTWORK_PALETTES.violet;

  return (
    <View style={styles.passport}>
      <PaletteSurface
        palette={palette}
        fill="dark"
        style={[styles.page, !isNarrow && styles.widePage]}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            {RING_RADII.map(radius => (
              <Circle
                key={radius}
                cx="85%"
                cy="35%"
                r={radius}
                fill="none"
                stroke={palette.primary}
                strokeOpacity={0.16}
              />
            ))}
          </Svg>
        </View>
        <View style={!isNarrow && styles.wideSummary}>
          {onOpen ? (
            <Touchable onPress={() => onOpen({}, t('totals.concerts'))}>
              <Summary overview={overview} />
            </Touchable>
          ) : (
            <Summary overview={overview} />
          )}
        </View>
        <View style={styles.stamps}>
          <PlaceStamps overview={overview} onOpen={onOpen} />
        </View>
      </PaletteSurface>
      <Perforation lineColor={palette.dark} notchSize={20} />
      <PaletteSurface
        palette={ARTWORK_PALETTES.yolk}
        fill="primary"
        style={styles.codeZone}>
        {firstConcert && (
          <CodeLine
            text={t('passport.first', {name: getConcertTitle(firstConcert)})}
            detail={formatConcertDate(firstConcert)}
          />
        )}
        {topArtist && topArtist.concertCount > 1 && (
          <CodeLine
            text={t('passport.mostSeen', {name: topArtist.name})}
            detail={t('passport.times', {count: topArtist.concertCount})}
          />
        )}
      </PaletteSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  passport: {overflow: 'hidden', borderRadius: RADII.ticket},
  page: {gap: 4, padding: 12, paddingLeft: 18},
  widePage: {flexDirection: 'row', gap: 0},
  summary: {
    minHeight: 148,
    justifyContent: 'space-between',
    paddingVertical: 4,
  },
  wideSummary: {flex: 1},
  title: {flexDirection: 'row', alignItems: 'center', gap: 6},
  stamps: {alignSelf: 'flex-end'},
  codeZone: {paddingHorizontal: 18, paddingVertical: 9},
  codeLine: {flexDirection: 'row'},
  code: {
    fontSize: 12,
    textTransform: 'uppercase',
    fontVariant: ['no-contextual'],
  },
  shrinking: {flexShrink: 1},
  fixed: {flexShrink: 0},
  filler: {flex: 1, overflow: 'hidden'},
  fillerText: {position: 'absolute', width: 600},
});
