import {toNameKey} from '../text/nameKey';

/** Stands in the lineup of a festival whose artists are unknown. It is never counted or recommended. */
export const PLACEHOLDER_ARTIST_NAME = 'Various Artists';
export const PLACEHOLDER_ARTIST_KEY = toNameKey(PLACEHOLDER_ARTIST_NAME);
