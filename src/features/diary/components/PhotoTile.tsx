import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getConcertTitle} from '@stublight/domain/concerts/resolvedConcert';
import {formatVenueLabel} from '@stublight/domain/concerts/venueLabels';
import {Scrim} from '../../../components/artwork/Scrim';
import {ConcertImage} from '../../../components/concerts/ConcertImage';
import {formatGroupDates} from '../../../components/concerts/formatFestival';
import {StubText} from '../../../components/concerts/StubText';
import {Icon} from '../../../components/primitives/Icon';
import {useFormatters} from '../../../i18n/useFormatters';
import {RADII} from '../../../theme/metrics';
import {DarkThemeScope, useTheme} from '../../../theme/ThemeContext';
import type {DiaryEntry} from '../queries/selectDiaryEntries';

interface PhotoTileProps {
  entry: DiaryEntry;
  isLarge: boolean;
}

export function PhotoTile({
  entry: {concerts, photoCount},
  isLarge,
}: PhotoTileProps): ReactElement {
  const {colors, isHighContrast} = useTheme();
  const formatters = useFormatters();
  const concert = concerts.find(({cover}) => cover) ?? concerts[0];
  const overlayStyle = {backgroundColor: colors.overlay};
  return (
    <DarkThemeScope>
      <ConcertImage concert={concert} />
      <Scrim start={0.5} maxOpacity={0.85} />
      {isLarge && (
        <View style={[styles.count, overlayStyle]}>
          <Icon name="image-multiple" size={14} />
          <StubText variant="caption">{photoCount}</StubText>
        </View>
      )}
      <View
        style={[
          styles.caption,
          isLarge && styles.largeCaption,
          isHighContrast && overlayStyle,
        ]}>
        <StubText
          variant={isLarge ? 'subheading' : 'caption'}
          numberOfLines={2}>
          {getConcertTitle(concert)}
        </StubText>
        {isLarge && (
          <StubText variant="caption">{`${formatGroupDates(concerts, formatters)} · ${formatVenueLabel(concert)}`}</StubText>
        )}
      </View>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: 10,
    right: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADII.round,
  },
  caption: {marginTop: 'auto', padding: 8},
  largeCaption: {paddingHorizontal: 16, paddingBottom: 12},
});
