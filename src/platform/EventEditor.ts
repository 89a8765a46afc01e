export interface CalendarEvent {
  title: string;
  location: string;
  description: string;
  startAt: number;
  endAt: number;
  /** The event fills the day on which `startAt` falls in the device's timezone. */
  isAllDay: boolean;
}

/** The system's editor of calendar events. */
export interface EventEditor {
  /** Resolves once the editor is open, or with false on a device without a calendar app. */
  openEditor(event: CalendarEvent): Promise<boolean>;
}
