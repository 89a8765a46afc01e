import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {ScrollScreen} from '../../components/layout/Screen';
import {useIsNarrowLayout} from '../../components/layout/useIsNarrowLayout';
import {usePlatform} from '../../platform/PlatformContext';
import type {ScreenProps} from '../../routes';
import {useIsPremium} from '../../store/hooks';
import {PremiumTicket} from './components/PremiumTicket';
import {findResultStatus, PurchaseNotice} from './components/PurchaseNotice';
import {PurchasePanel} from './components/PurchasePanel';
import {usePurchaseFlow} from './usePurchaseFlow';

export function PaywallScreen({
  navigation,
  route,
}: ScreenProps<'Paywall'>): ReactElement {
  const feature = route.params?.feature;
  const {t} = useTranslation('premium');
  const {haptics} = usePlatform();
  const showToast = useShowToast();
  const isNarrow = useIsNarrowLayout();
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  const flow = usePurchaseFlow();

  const returnToPreviousScreen = useEffectEvent(() => {
    haptics.playSuccess();
    showToast({message: t('welcome')});
    navigation.goBack();
  });
  useEffect(() => {
    if (isPremium && isFocused) returnToPreviousScreen();
  }, [isPremium, isFocused]);

  const resultStatus = findResultStatus(flow);
  const notice = resultStatus && (
    <PurchaseNotice status={resultStatus} error={flow.error} />
  );

  // With large text or a small screen, a fixed panel would leave no room for the features.
  return (
    <ScrollScreen
      title={t('title')}
      backButton="close"
      footer={
        isNarrow ? (
          notice
        ) : (
          <>
            {notice}
            <PurchasePanel flow={flow} />
          </>
        )
      }>
      <PremiumTicket
        title={t(feature ? `features.${feature}.headline` : 'headline')}
        highlightedFeature={feature}>
        {isNarrow && <PurchasePanel flow={flow} />}
      </PremiumTicket>
    </ScrollScreen>
  );
}
