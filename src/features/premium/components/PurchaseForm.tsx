import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {LegalLink} from '../../../components/LegalLink';
import {AppText} from '../../../components/primitives/AppText';
import {Button} from '../../../components/primitives/Button';
import type {PlanOffer} from '../buildPlanOffers';
import type {PurchaseFlow} from '../usePurchaseFlow';
import {PlanCard} from './PlanCard';

interface PurchaseFormProps {
  offers: PlanOffer[];
  defaultOffer: PlanOffer;
  flow: PurchaseFlow;
}

export function PurchaseForm({
  offers,
  defaultOffer,
  flow,
}: PurchaseFormProps): ReactElement {
  const {t} = useTranslation('premium');
  const isNarrow = useIsNarrowLayout();
  const [selectedOffer, setSelectedOffer] = useState(defaultOffer);

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('plan')}
        style={[styles.plans, !isNarrow && styles.planRow]}>
        {offers.map(offer => (
          <PlanCard
            key={offer.id}
            offer={offer}
            isSelected={offer.id === selectedOffer.id}
            onPress={() => setSelectedOffer(offer)}
          />
        ))}
      </View>
      <Button
        label={t(`plans.${selectedOffer.plan}.subscribe`, {
          price: selectedOffer.displayPrice,
        })}
        isLoading={flow.status === 'purchasing'}
        disabled={flow.status === 'restoring' || flow.status === 'unconfirmed'}
        onPress={() => flow.purchaseProduct(selectedOffer.id)}
      />
      <View>
        <AppText variant="caption" color="textSubtle" align="center">
          {t('renewal')}
        </AppText>
        <View style={styles.links}>
          <Button
            isCompact
            variant="text"
            label={t('restore')}
            isLoading={flow.status === 'restoring'}
            disabled={flow.status === 'purchasing'}
            onPress={flow.restorePurchases}
          />
          <LegalLink page="terms" />
          <LegalLink page="privacy" />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  plans: {gap: 10},
  planRow: {flexDirection: 'row'},
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
