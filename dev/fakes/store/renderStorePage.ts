import {escape} from 'es-toolkit';
import {
  findActiveTransaction,
  PURCHASE_OUTCOMES,
  SUBSCRIPTION_EVENTS,
  type StoreCustomer,
} from './storeCustomer';

function renderCustomer(customer: StoreCustomer): string {
  const active = findActiveTransaction(customer);
  const options = PURCHASE_OUTCOMES.map(
    value =>
      `<option ${value === customer.outcome ? 'selected' : ''}>${value}</option>`,
  );
  const buttons = Object.keys(SUBSCRIPTION_EVENTS).map(
    event =>
      `<button type="button" onclick="saveCustomer(form, {event: '${event}'})">${event}</button>`,
  );
  return `<form id="${escape(customer.appleAccountId)}">
    <h2>Apple Account ${escape(customer.appleAccountId)}</h2>
    <p><label><input type="checkbox" onchange="saveCustomer(form, {isPremium: checked})" ${active ? 'checked' : ''}> Premium</label>
    ${active ? `<p>${escape(active.productId)} until ${new Date(active.expiresDate).toDateString()} ${buttons.join(' ')}` : ''}
    <p><label>A purchase ends as <select onchange="saveCustomer(form, {outcome: value})">${options.join('')}</select></label>
  </form>`;
}

export function renderStorePage(customers: StoreCustomer[]): string {
  return `<!doctype html><html lang="en"><title>Stublight dev store</title>
    <meta name="color-scheme" content="dark light">
    <script>
      async function saveCustomer(form, settings) {
        await fetch('customers/' + form.id, {
          method: 'PUT',
          headers: {'content-type': 'application/json'},
          body: JSON.stringify(settings),
        });
        location.reload();
      }
    </script>
    <body style="font: 18px/1.5 system-ui; margin: 3rem"><h1>Dev store</h1>
    ${customers.map(renderCustomer).reverse().join('') || '<p>Sign in to the app, then reload this page.'}`;
}
