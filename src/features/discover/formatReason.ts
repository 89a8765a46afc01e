import type {RecommendationReason} from '@stublight/domain/recommendations/recommendationReason';
import {i18n} from '../../i18n/i18n';

export function formatReason({kind, ...values}: RecommendationReason): string {
  return i18n.t(`discover:reason.${kind}`, values);
}
