import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, OfflineNotice} from '../../../components/feedback/Notice';
import {SessionExpiredNotice} from '../../../components/feedback/SessionExpiredNotice';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {RADII} from '../../../theme/metrics';
import {usePlanOffers} from '../usePlanOffers';
import type {PurchaseFlow} from '../usePurchaseFlow';
import {PurchaseForm} from './PurchaseForm';

export function PurchasePanel({flow}: {flow: PurchaseFlow}): ReactElement {
  const {t} = useTranslation(['premium', 'common']);
  const offersState = usePlanOffers();

  switch (offersState.status) {
    case 'available':
      return (
        <PurchaseForm
          offers={offersState.offers}
          defaultOffer={offersState.defaultOffer}
          flow={flow}
        />
      );
    case 'loading':
      return (
        <Skeleton>
          <SkeletonBlock height={88} borderRadius={RADII.card} />
          <SkeletonBlock height={52} borderRadius={RADII.card} />
        </Skeleton>
      );
    case 'failed':
      return (
        <Notice
          tone="error"
          message={t('unavailable.failed')}
          action={{label: t('common:retry'), onPress: offersState.retry}}
        />
      );
    case 'offline':
      return <OfflineNotice message={t('unavailable.offline')} />;
    case 'sessionExpired':
      return <SessionExpiredNotice message={t('unavailable.sessionExpired')} />;
    default:
      return <Notice message={t(`unavailable.${offersState.status}`)} />;
  }
}
