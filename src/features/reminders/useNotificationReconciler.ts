// PLACEHOLDER
export function useNotificationReconciler(): void {}
