import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';
import {RadioIcon} from '../../../components/primitives/RadioIcon';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import type {PlanOffer} from '../buildPlanOffers';

interface PlanCardProps {
  offer: PlanOffer;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanCard({
  offer,
  isSelected,
  onPress,
}: PlanCardProps): ReactElement {
  const {t} = useTranslation('premium');
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      tone={isSelected ? 'accent' : 'neutral'}
      onPress={onPress}
      style={[
        styles.card,
        !isNarrow && styles.column,
        isSelected && styles.selected,
      ]}>
      <View style={styles.header}>
        <AppText variant="label">{t(`plans.${offer.plan}.name`)}</AppText>
        <RadioIcon isSelected={isSelected} />
      </View>
      <AppText variant="subheading">{offer.displayPrice}</AppText>
      {offer.savingPercent > 0 ? (
        <AppText variant="caption" color="success">
          {t('saving', {percent: offer.savingPercent})}
        </AppText>
      ) : (
        <AppText variant="caption" color="textSubtle">
          {t(`plans.${offer.plan}.period`)}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {paddingHorizontal: 14, paddingVertical: 10},
  column: {flex: 1},
  selected: {borderColor: colors.accent},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
