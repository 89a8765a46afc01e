import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Rect, Svg} from 'react-native-svg';
import {
  ARTWORK_PALETTES,
  type ArtworkPalette,
} from '@stublight/domain/artwork/palettes';
import type {BookingFormat} from '@stublight/domain/assistant/ticketFormats';
import {PaletteSurface} from '../../../components/artwork/PaletteSurface';
import {AppText} from '../../../components/primitives/AppText';
import {Icon, type IconName} from '../../../components/primitives/Icon';

const BAR_WIDTHS = [2, 1, 3, 1, 1, 2, 3, 1, 2, 1, 1, 3];

function renderTextLines({dark, primary}: ArtworkPalette): ReactElement[] {
  return [40, 48, 26].map((width, index) => (
    <Rect
      key={index}
      y={2 + 7 * index}
      width={width}
      height={3.5}
      rx={1.75}
      fill={index === 0 ? dark : primary}
    />
  ));
}

function renderBarcode({dark}: ArtworkPalette): ReactElement[] {
  return BAR_WIDTHS.map((width, index) => (
    <Rect key={index} x={4.1 * index} width={width} height={22} fill={dark} />
  ));
}

function renderMonth({dark, primary}: ArtworkPalette): ReactElement[] {
  return range(14).map(index => (
    <Rect
      key={index}
      x={10 * (index % 5)}
      y={8 * Math.floor(index / 5)}
      width={8}
      height={6}
      rx={2}
      fill={index === 8 ? dark : primary}
    />
  ));
}

const TILES: Record<
  BookingFormat,
  {icon: IconName; palette: ArtworkPalette; renderContent: typeof renderMonth}
> = {
  pdf: {
    icon: 'file-document-outline',
    palette: ARTWORK_PALETTES.tomato,
    renderContent: renderTextLines,
  },
  email: {
    icon: 'email-outline',
    palette: ARTWORK_PALETTES.ice,
    renderContent: renderTextLines,
  },
  pass: {
    icon: 'wallet-outline',
    palette: ARTWORK_PALETTES.yolk,
    renderContent: renderBarcode,
  },
  calendar: {
    icon: 'calendar-blank-outline',
    palette: ARTWORK_PALETTES.fern,
    renderContent: renderMonth,
  },
};

interface BookingTileProps {
  format: BookingFormat;
  style?: StyleProp<ViewStyle>;
}

/** An illustration of a booking file. */
export function BookingTile({format, style}: BookingTileProps): ReactElement {
  const {t} = useTranslation('extraction');
  const {icon, palette, renderContent} = TILES[format];
  return (
    <PaletteSurface
      aria-hidden
      palette={palette}
      fill="light"
      style={[styles.tile, style]}>
      <View style={[styles.header, {backgroundColor: palette.primary}]}>
        <Icon name={icon} size={18} />
      </View>
      <Svg width={48} height={22}>
        {renderContent(palette)}
      </Svg>
      <AppText
        variant="label"
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.label}>
        {t(`booking.formats.${format}`)}
      </AppText>
    </PaletteSurface>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 72,
    flexShrink: 1,
    alignItems: 'center',
    gap: 7,
    paddingBottom: 6,
    overflow: 'hidden',
    borderRadius: 10,
  },
  header: {alignSelf: 'stretch', alignItems: 'center', paddingVertical: 6},
  label: {fontSize: 10, lineHeight: 14, letterSpacing: -0.2},
});
