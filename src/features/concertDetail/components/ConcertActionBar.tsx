import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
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
          style={styles.button}
        />
      )}
      <Button
        variant="secondary"
        icon={isNarrow ? undefined : 'export-variant'}
        label={t('share')}
        onPress={() => navigation.navigate('ShareConcert', {concertId})}
        style={styles.button}
      />
      <PlayConcertButton concert={concert} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 10},
  button: {flex: 1, paddingHorizontal: 4},
});
