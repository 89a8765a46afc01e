export const SCREEN_GUTTER = 20;
export const MIN_TOUCH_SIZE = 44;
export const RADII = {thumbnail: 12, card: 16, ticket: 24, round: 999};
export const MOTION_DURATION_MS = 240;
