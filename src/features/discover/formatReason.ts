import {compact} from 'es-toolkit';
import type {
  RecommendationReason,
  ShelfAssignment,
} from '@stublight/domain/recommendations/shelves';
import {i18n} from '../../i18n/i18n';

export function formatReason({kind, ...values}: RecommendationReason): string {
  return i18n.t(`discover:reason.${kind}`, values);
}

/** Returns "Seen 3 times · Opened for IDLES", or only the reason for an artist who was never seen. */
export function formatHistoryAndReason({
  seenCount,
  reason,
}: ShelfAssignment): string {
  return compact([
    seenCount && i18n.t('discover:seenCount', {count: seenCount}),
    formatReason(reason),
  ]).join(' · ');
}
