import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PremiumFeature} from '../../routes';
import {AppText} from '../primitives/AppText';
import {Button} from '../primitives/Button';
import {Card} from '../primitives/Card';
import {Icon} from '../primitives/Icon';
import {useAppNavigation} from '../useAppNavigation';

interface PremiumPromptProps {
  feature: PremiumFeature;
  title: string;
  message: string;
}

/** Says what a locked feature gives, and opens the paywall. */
export function PremiumPrompt({
  feature,
  title,
  message,
}: PremiumPromptProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.overline}>
        <Icon name="crown" size={16} color="emphasis" />
        <AppText variant="overline" color="emphasis">
          {t('premium.badge')}
        </AppText>
      </View>
      <AppText role="heading" variant="header">
        {title}
      </AppText>
      <AppText color="textSubtle">{message}</AppText>
      <Button
        label={t('premium.action')}
        onPress={() => navigation.navigate('Paywall', {feature})}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6},
  overline: {flexDirection: 'row', alignItems: 'center', gap: 6},
  button: {marginTop: 8},
});
