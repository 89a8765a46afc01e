import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ArtistBio} from '@stublight/domain/assistant/bioSchemas';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';
import {Icon} from '../../../components/primitives/Icon';

export function BioCard({
  artistName,
  bio,
}: {
  artistName: string;
  bio: ArtistBio;
}): ReactElement {
  const {t} = useTranslation('bios');
  if (bio.text === null) {
    return (
      <Card>
        <AppText color="textSubtle">
          {t('unknownArtist', {artist: artistName})}
        </AppText>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <AppText selectable>{bio.text}</AppText>
      <View style={styles.disclosure}>
        <Icon name="creation" size={16} color="accentText" />
        <AppText
          variant="caption"
          color="textSubtle"
          style={styles.disclosureText}>
          {t('disclosure')}
        </AppText>
      </View>
    </Card>
  );
}

export function BioSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton>
        <SkeletonBlock height={14} />
        <SkeletonBlock height={14} width="92%" />
        <SkeletonBlock height={14} width="58%" />
      </Skeleton>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 12},
  disclosure: {flexDirection: 'row', alignItems: 'center', gap: 6},
  disclosureText: {flex: 1},
});
