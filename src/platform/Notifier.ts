export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface NotificationContent {
  /** A countdown stays on the lock screen, counts to `startAt` and leaves by `expiresAt`. */
  kind: 'reminder' | 'countdown' | 'morningAfter';
  concertId: string;
  title: string;
  body: string;
  startAt: number;
  expiresAt: number;
}

/** A notification that version 1.0.0 scheduled has no `kind`. */
export interface NotificationPress {
  concertId: string;
  kind?: NotificationContent['kind'];
}

/** Local notifications and the lock-screen countdown. */
export interface Notifier {
  /** Shows `content` at `fireAt`, or at once if `fireAt` has passed. Replaces a pending notification of `id`. */
  schedule(
    id: string,
    fireAt: number,
    content: NotificationContent,
  ): Promise<void>;
  /** Removes a pending or a displayed notification. */
  cancel(id: string): Promise<void>;
  /** Returns the ids of the pending and the displayed notifications. */
  listIds(): Promise<string[]>;
  permission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, and resolves when the user has answered. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** False if Android may delay notifications, as it does by default from version 14. */
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** A press that precedes the subscription, such as the one that launched the app, is reported too. */
  subscribeToPresses(listener: (press: NotificationPress) => void): () => void;
}
