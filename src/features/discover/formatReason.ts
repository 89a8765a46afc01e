import {i18n} from '../../i18n/i18n';
import type {RecommendationReason} from '@stublight/domain/recommendations/recommendationReason';

export function formatReason({kind, ...values}: RecommendationReason): string {
  return i18n.t(`discover:reason.${kind}`, values);
}
