/** `notifications` holds what is scheduled, by id. A request for permission is granted. */
export function createFakeNotifier(initialPermission = 'granted') {
  const notifications = new Map();
  let permission = initialPermission;
  return {
    notifications,
    schedule: async (id, fireAt, content) =>
      notifications.set(id, {...content, fireAt}),
    cancel: async id => notifications.delete(id),
    listIds: async () => [...notifications.keys()],
    permission: async () => permission,
    async requestPermission() {
      permission = 'granted';
    },
    openSettings: async () => {},
    canScheduleExactAlarms: async () => true,
    openExactAlarmSettings: async () => {},
    subscribeToPresses: () => () => {},
  };
}
