import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ArtworkBanner} from '../../../components/artwork/ArtworkBanner';
import {GeneratedArtwork} from '../../../components/artwork/GeneratedArtwork';
import {
  TicketCard,
  TicketValues,
} from '../../../components/concerts/TicketCard';
import {AppText} from '../../../components/primitives/AppText';
import {Icon} from '../../../components/primitives/Icon';
import {useFormatters} from '../../../i18n/useFormatters';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import type {Stats} from '../queries/selectStats';

/** The year's most seen artists, billed like a festival. */
export function YearPoster({
  year,
  stats,
}: {
  year: number;
  stats: Stats;
}): ReactElement {
  const {t} = useTranslation(['stats', 'common']);
  const styles = useStyles();
  const {formatNumber} = useFormatters();
  // No-break spaces keep each name on one line.
  const names = stats.topArtists.map(artist =>
    artist.name.replaceAll(' ', '\u00a0'),
  );
  const headlinerName = stats.topArtists[0]?.name ?? '';

  return (
    <View style={styles.poster}>
      <TicketCard
        top={
          <ArtworkBanner
            artwork={<GeneratedArtwork name={headlinerName} />}
            style={styles.banner}
            contentStyle={styles.bill}>
            <AppText variant="overline" align="center">
              {t('review.overline')}
            </AppText>
            <AppText
              role="heading"
              variant="title"
              align="center"
              allowFontScaling={false}
              style={styles.year}>
              {year}
            </AppText>
            <AppText variant="title" color="emphasis" align="center">
              {headlinerName}
            </AppText>
            <AppText variant="subheading" align="center">
              {names.slice(1, 3).join('\u00a0· ')}
            </AppText>
            <AppText variant="label" align="center">
              {names.slice(3).join('\u00a0· ')}
            </AppText>
          </ArtworkBanner>
        }>
        <TicketValues
          values={[
            {
              label: t('totals.concerts'),
              value: formatNumber(stats.concertCount),
            },
            {
              label: t('totals.artists'),
              value: formatNumber(stats.artistCount),
            },
            {label: t('totals.venues'), value: formatNumber(stats.venueCount)},
            {
              label: t('review.hours'),
              value: formatNumber(stats.totalHours, 1),
            },
          ]}
        />
        <View style={styles.footer}>
          <View style={styles.venue}>
            <AppText variant="overline" color="textSubtle">
              {t('review.topVenue')}
            </AppText>
            <AppText variant="cardTitle">{stats.topVenues[0]?.name}</AppText>
          </View>
          <Icon name="ticket-confirmation" color="emphasis" />
          <AppText variant="label">{t('common:appName')}</AppText>
        </View>
      </TicketCard>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  poster: {padding: 12, backgroundColor: colors.background},
  banner: {minHeight: 440},
  bill: {gap: 8, paddingBottom: 32},
  year: {fontSize: 78, lineHeight: 84, letterSpacing: -3, marginBottom: 12},
  footer: {flexDirection: 'row', alignItems: 'flex-end', gap: 6, marginTop: 14},
  venue: {flex: 1, gap: 3},
}));
