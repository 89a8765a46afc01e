import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {ArtistImage} from '../../../components/artwork/ArtistImage';
import {Section} from '../../../components/layout/Section';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useFormatters} from '../../../i18n/useFormatters';
import {useTheme} from '../../../theme/ThemeContext';
import type {SharedArtist} from '../queries/selectCompanionDetails';

const MAX_STUB_COUNT = 6;
const STUB_SPACING = 11;
const STUB_PATH =
  'M3 0H15Q18 0 18 3V16A2 2 0 0 0 18 20V25Q18 28 15 28H3Q0 28 0 25V20A2 2 0 0 0 0 16V3Q0 0 3 0Z';

/** One overlapping stub for each concert, scaled down if `maxCount` stubs would not fit. */
function StubTally({
  concertCount,
  maxCount,
}: {
  concertCount: number;
  maxCount: number;
}): ReactElement {
  const {colors, isDark} = useTheme();
  const stubCount = Math.min(
    concertCount,
    Math.ceil((concertCount * MAX_STUB_COUNT) / maxCount),
  );
  return (
    <Svg aria-hidden width={stubCount * STUB_SPACING + 14} height={34}>
      {range(stubCount).map(index => (
        <Path
          key={index}
          d={STUB_PATH}
          fill={colors.emphasisFill}
          stroke={isDark ? colors.card : colors.emphasisOutline}
          transform={`translate(${3 + index * STUB_SPACING} 3) rotate(${index % 2 ? 5 : -5} 9 14)`}
        />
      ))}
    </Svg>
  );
}

interface SharedArtistsSectionProps {
  companion: string;
  artists: SharedArtist[];
}

export function SharedArtistsSection({
  companion,
  artists,
}: SharedArtistsSectionProps): ReactElement | null {
  const {t} = useTranslation('companions');
  const navigation = useAppNavigation();
  const {formatConcertDate} = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const maxCount = artists[0]?.concertCount;
  if (maxCount === undefined) return null;
  return (
    <Section
      icon="microphone-variant"
      title={t('topArtists')}
      action={{
        label: t('seeAllArtists'),
        onPress: () =>
          navigation.push('Search', {
            segment: 'artists',
            filter: {companion, statuses: ['attended']},
          }),
      }}>
      <ListCard>
        {artists.map(artist => (
          <ListRow
            key={artist.id}
            title={artist.name}
            subtitle={t('lastTogether', {date: formatConcertDate(artist)})}
            leading={<ArtistImage artist={artist} size={44} />}
            trailing={
              <View style={styles.count}>
                {!isNarrow && (
                  <StubTally
                    concertCount={artist.concertCount}
                    maxCount={maxCount}
                  />
                )}
                <AppText variant="label" align="right" style={styles.countText}>
                  {t('multiplier', {concertCount: artist.concertCount})}
                </AppText>
              </View>
            }
            onPress={() => navigation.push('Artist', {artistId: artist.id})}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  count: {flexDirection: 'row', alignItems: 'center', gap: 6},
  countText: {minWidth: 28},
});
