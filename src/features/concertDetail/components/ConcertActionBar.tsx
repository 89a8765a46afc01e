import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {useHasLargeText} from '../../../components/layout/useHasLargeText';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {Button} from '../../../components/primitives/Button';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {PlayConcertButton} from '../../music/PlayConcertButton';
import {useMusicAvailability} from '../../music/useMusicAvailability';

export function ConcertActionBar({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement {
  const {t} = useTranslation('concertDetail');
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const hasLargeText = useHasLargeText();
  const buttonStyle = [styles.button, !hasLargeText && styles.equalWidth];
  const isMusicConfigured = useMusicAvailability() !== 'notConfigured';
  const concertId = concert.id;
  return (
    <View style={styles.bar}>
      {isMusicConfigured && (
        <Button
          variant="secondary"
          icon={isNarrow ? undefined : 'playlist-music'}
          label={t('playlist')}
          onPress={() => navigation.navigate('Playlist', {concertId})}
          isCompact={hasLargeText}
          style={buttonStyle}
        />
      )}
      <Button
        variant="secondary"
        icon={isNarrow ? undefined : 'export-variant'}
        label={t('share')}
        onPress={() => navigation.navigate('ShareConcert', {concertId})}
        isCompact={hasLargeText}
        style={buttonStyle}
      />
      <PlayConcertButton concert={concert} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 10},
  button: {flexGrow: 1, paddingHorizontal: 4},
  equalWidth: {flexBasis: 0},
});
