import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {ConcertImage} from '../../../components/concerts/ConcertImage';
import {RatingStars} from '../../../components/concerts/RatingStars';
import {AppText} from '../../../components/primitives/AppText';
import {Badge} from '../../../components/primitives/Badge';
import {Card} from '../../../components/primitives/Card';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useFormatters} from '../../../i18n/useFormatters';
import {DarkThemeScope} from '../../../theme/ThemeContext';

interface MemoryCardProps {
  label: string;
  concert: ResolvedConcert;
}

export function MemoryCard({label, concert}: MemoryCardProps): ReactElement {
  const navigation = useAppNavigation();
  const {formatConcertDate} = useFormatters();
  const {id: concertId, rating, venue} = concert;
  return (
    <Card
      onPress={() => navigation.push('ConcertDetail', {concertId})}
      style={styles.card}>
      <View style={styles.image}>
        <ConcertImage concert={concert} />
        <DarkThemeScope>
          <Badge tone="overlay" label={label} />
        </DarkThemeScope>
      </View>
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {getConcertTitle(concert)}
          </AppText>
          {rating > 0 && <RatingStars rating={rating} />}
        </View>
        <View>
          <AppText variant="caption" color="textSubtle">
            {formatConcertDate(concert)}
          </AppText>
          <AppText variant="caption" color="textSubtle" numberOfLines={1}>
            {venue.city || venue.name}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, padding: 0, overflow: 'hidden'},
  image: {height: 106, padding: 8},
  text: {gap: 4, padding: 12},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
});
