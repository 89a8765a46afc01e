import {escape} from 'es-toolkit';
import type {StoreTransaction} from './buildStoreTransaction';

const PURCHASE_OUTCOMES = [
  'purchased',
  'pending',
  'cancelled',
  'failed',
] as const;

export interface StoreCustomer {
  accountId: string;
  /** How each purchase ends. `failed` also fails a restore. */
  outcome: (typeof PURCHASE_OUTCOMES)[number];
  /** Set while the customer is premium. */
  transaction?: StoreTransaction;
}

function renderCustomer({
  accountId,
  outcome,
  transaction,
}: StoreCustomer): string {
  const options = PURCHASE_OUTCOMES.map(
    value => `<option ${value === outcome ? 'selected' : ''}>${value}</option>`,
  );
  return `<form id="${escape(accountId)}" onchange="saveCustomer(this)">
    <h2>Account ${escape(accountId)}</h2>
    <p><label><input type="checkbox" name="isPremium" ${transaction ? 'checked' : ''}> Premium</label>
    <p><label>A purchase ends as <select name="outcome">${options.join('')}</select></label>
  </form>`;
}

export function renderStorePage(customers: StoreCustomer[]): string {
  return `<!doctype html><html lang="en"><title>Stublight dev store</title>
    <meta name="color-scheme" content="dark light">
    <script>
      function saveCustomer({id, isPremium, outcome}) {
        fetch('customers/' + id, {
          method: 'PUT',
          headers: {'content-type': 'application/json'},
          body: JSON.stringify({isPremium: isPremium.checked, outcome: outcome.value}),
        });
      }
    </script>
    <body style="font: 18px/1.5 system-ui; margin: 3rem"><h1>Dev store</h1>
    ${customers.map(renderCustomer).reverse().join('') || '<p>Sign in to the app, then reload this page.'}`;
}
