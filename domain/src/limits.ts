export const MIN_CONCERT_YEAR = 1950;
export const MAX_YEARS_AHEAD = 5;
export const MAX_RATING = 5;

export const MAX_NAME_LENGTH = 200;
export const MAX_FORMER_NAME_COUNT = 10;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_SHORT_NOTE_LENGTH = 1_000;
export const MAX_URL_LENGTH = 2_000;
export const MAX_LINEUP_SIZE = 200;
export const MAX_COMPANION_COUNT = 50;
export const MAX_COMPANION_TOGGLE_COUNT = 500;
export const MAX_NOTES_VERSION_COUNT = 100;
export const MAX_PRICE_MINOR_UNITS = 2_000_000_000;

export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;
export const MAX_ATTACHMENTS_PER_CONCERT = 50;

export const MAX_DESCRIPTION_LENGTH = 1_000;
export const MAX_CHAT_MESSAGE_LENGTH = 4_000;
export const MAX_CITED_CONCERT_COUNT = 100;

export const MAX_IMPORT_ROW_COUNT = 5_000;
export const MAX_IMPORT_BYTES = 3 * 1024 * 1024;
export const MAX_UNPACKED_WORKBOOK_BYTES = 20 * 1024 * 1024;

export const FREE_IMPORT_ROW_COUNT = 50;
export const FREE_EXTRACTIONS_PER_MONTH = 3;

export const UNDO_TIMEOUT_MS = 5_000;
export const PURGE_AFTER_DAYS = 30;
