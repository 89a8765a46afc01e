import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../theme/metrics';
import {Section} from '../layout/Section';
import {AppText} from '../primitives/AppText';
import {Avatar} from '../primitives/Avatar';
import {Card} from '../primitives/Card';
import {useAppNavigation} from '../useAppNavigation';

export function CompanionsSection({
  companions,
}: {
  companions: string[];
}): ReactElement | null {
  const {t} = useTranslation('concertDetail');
  const navigation = useAppNavigation();
  if (companions.length === 0) return null;
  return (
    <Section icon="account-multiple-outline" title={t('companions')}>
      <View style={styles.companions}>
        {companions.map(name => (
          <Card
            key={name}
            onPress={() => navigation.push('Companion', {name})}
            style={styles.companion}>
            <Avatar name={name} size={32} />
            <AppText variant="label" style={styles.name}>
              {name}
            </AppText>
          </Card>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  companions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  companion: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 5,
    paddingRight: 14,
    borderRadius: RADII.round,
  },
  name: {flexShrink: 1},
});
