/** Sets what the preview's `Notifier` reports, from the next page load on. */
export function setNotificationPermission(page, permission) {
  return page.addInitScript(
    value => localStorage.setItem('notificationPermission', value),
    permission,
  );
}

export async function readNotifications(page, kind) {
  const json = await page.evaluate(
    () => localStorage.getItem('notifications') ?? '{}',
  );
  return Object.values(JSON.parse(json)).filter(
    notification => notification.kind === kind,
  );
}

/** Returns how many hours before its concert each scheduled reminder fires. */
export async function readReminderHours(page) {
  const reminders = await readNotifications(page, 'reminder');
  return reminders.map(({startAt, fireAt}) => (startAt - fireAt) / 3_600_000);
}

export function pressNotification(page, concertId, kind = 'reminder') {
  return page.evaluate(
    detail =>
      window.dispatchEvent(new CustomEvent('notificationpress', {detail})),
    {concertId, kind},
  );
}
