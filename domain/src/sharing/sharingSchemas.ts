import {z} from 'zod';
import {idSchema} from '../records/recordSchemas';

export const shareParamsSchema = z.object({concertId: idSchema});

export const shareLinkSchema = z.object({token: z.string(), url: z.string()});

/** Any text is valid, so that a mangled link gets the same page as a revoked one. */
export const sharedTicketParamsSchema = z.object({token: z.string()});

export const sharedTicketQuerySchema = z.object({
  /** Present when the app's web view shows the page. */
  embedded: z.string().optional(),
  /** Replaces the browser's colour scheme. */
  theme: z.enum(['dark', 'light']).optional().catch(undefined),
});

/** Everything that a share link reveals. */
export const sharedTicketSchema = z.object({
  /** The festival's name, or else the headliner's. */
  title: z.string(),
  /** Headliners first. */
  artistNames: z.array(z.string()),
  imageUrl: z.string().nullable(),
  tourName: z.string().nullable(),
  venue: z.object({name: z.string(), city: z.string()}),
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD` */
  date: z.string(),
  /** `HH:mm` at the venue. */
  startTime: z.string().nullable(),
  /** Present only for a cancelled concert. No other status is revealed. */
  isCancelled: z.literal(true).optional(),
  playlist: z.array(
    z.object({
      title: z.string(),
      artistName: z.string(),
      artworkUrl: z.string().nullable(),
      songUrl: z.string().nullable(),
    }),
  ),
});

export type ShareLink = z.infer<typeof shareLinkSchema>;
export type SharedTicket = z.infer<typeof sharedTicketSchema>;
