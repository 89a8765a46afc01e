import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatEntityName} from '../../../components/entities/formatEntityName';
import {IconButton} from '../../../components/primitives/IconButton';
import {IconTile} from '../../../components/primitives/IconTile';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';
import {formatFullLocation} from '../../map/formatFullLocation';
import type {PinSuggestion} from '../suggestionKinds';
import {SuggestionCard, type CardProps} from './SuggestionCard';
import {NewName} from './Transformation';

export function LocationCard(
  cardProps: CardProps<PinSuggestion>,
): ReactElement {
  const {t} = useTranslation('cleanup');
  const navigation = useAppNavigation();
  const {venue, place, concertCount} = cardProps.suggestion;
  const hasPin = venue.locationPrecision !== 'none';
  const isMove = hasPin && place !== undefined;
  return (
    <SuggestionCard
      {...cardProps}
      title={hasPin ? t('location.checkTitle') : t('location.title')}
      caption={
        isMove
          ? t('location.currentPin', {location: formatFullLocation(venue)})
          : t('location.caption', {count: concertCount})
      }
      acceptLabel={isMove ? t('location.move') : t('location.accept')}>
      <View style={styles.row}>
        <NewName
          name={hasPin ? venue.name : formatEntityName(venue)}
          caption={formatFullLocation(place ?? venue)}
          image={
            <IconTile
              icon="map-marker-radius"
              tone={hasPin ? 'warning' : 'accent'}
              size={MIN_TOUCH_SIZE}
            />
          }
        />
        <IconButton
          variant="plain"
          color="accentText"
          icon="map-search-outline"
          label={t('location.elsewhere')}
          onPress={() =>
            navigation.navigate('VenueLocation', {venueId: venue.id})
          }
        />
      </View>
    </SuggestionCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
