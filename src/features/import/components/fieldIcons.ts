export const FIELD_ICONS = {
  artist: 'microphone-variant',
  venue: 'map-marker-outline',
  date: 'calendar-blank-outline',
} as const;
