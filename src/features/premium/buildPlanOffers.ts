import {monthsInYear} from 'date-fns/constants';
import {
  PREMIUM_PRODUCT_IDS,
  type PremiumPlan,
} from '@stublight/domain/billing/billingSchemas';
import type {StoreProduct} from '../../platform/Billing';

export interface PlanOffer extends StoreProduct {
  plan: PremiumPlan;
  /** Compared with paying monthly, rounded down. */
  savingPercent: number;
}

function calculateSavingPercent(
  yearlyPrice: number,
  monthlyPrice: number,
): number {
  const costPercent = (100 * yearlyPrice) / (monthlyPrice * monthsInYear);
  return Math.max(0, Math.floor(100 - costPercent));
}

/** Returns the plans that the store sells, yearly first. */
export function buildPlanOffers(products: StoreProduct[]): PlanOffer[] {
  const yearly = products.find(({id}) => id === PREMIUM_PRODUCT_IDS.yearly);
  const monthly = products.find(({id}) => id === PREMIUM_PRODUCT_IDS.monthly);
  const offers: PlanOffer[] = [];
  if (yearly) {
    const savingPercent = monthly
      ? calculateSavingPercent(yearly.price, monthly.price)
      : 0;
    offers.push({...yearly, plan: 'yearly', savingPercent});
  }
  if (monthly) offers.push({...monthly, plan: 'monthly', savingPercent: 0});
  return offers;
}
