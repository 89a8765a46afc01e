import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Notice} from '../../../components/feedback/Notice';
import {AppText} from '../../../components/primitives/AppText';
import type {MapViewProps} from '../../../platform/MapView';
import {usePlatform} from '../../../platform/PlatformContext';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {SCREEN_GUTTER} from '../../../theme/metrics';
import {useTheme} from '../../../theme/ThemeContext';
import {buildBasemapStyle} from '../buildBasemapStyle';

type ThemedMapProps = PropsWithChildren<
  Omit<MapViewProps, 'buildStyle' | 'onLoadError'>
>;

/** Fills its parent with the basemap in the theme's colours. Its children lie on the map. */
export function ThemedMap({
  children,
  ...mapProps
}: ThemedMapProps): ReactElement {
  const {t} = useTranslation('map');
  const {MapView} = usePlatform();
  const theme = useTheme();
  const styles = useStyles();
  const [hasFailed, setHasFailed] = useState(false);
  const buildStyle = useCallback(
    (basemapUrl: string) => buildBasemapStyle(theme, basemapUrl),
    [theme],
  );

  if (hasFailed) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.failure]}>
        <Notice
          tone="neutral"
          message={t('loadFailed')}
          action={{label: t('reload'), onPress: () => setHasFailed(false)}}
        />
      </View>
    );
  }
  return (
    <View
      pointerEvents={mapProps.isInteractive ? 'auto' : 'none'}
      style={StyleSheet.absoluteFill}>
      <MapView
        buildStyle={buildStyle}
        onLoadError={() => setHasFailed(true)}
        {...mapProps}
      />
      {children}
      <AppText
        color="textSubtle"
        maxFontSizeMultiplier={1.2}
        style={styles.attribution}>
        {t('attribution')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  failure: {justifyContent: 'center', padding: SCREEN_GUTTER},
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderTopLeftRadius: 8,
    backgroundColor: colors.sheet,
    fontSize: 10,
    lineHeight: 14,
  },
}));
