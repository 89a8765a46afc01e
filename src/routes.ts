import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {BookingFormat} from '@stublight/domain/assistant/ticketFormats';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {ConcertInput} from '@stublight/domain/concerts/concertInput';
import type {ShelfName} from '@stublight/domain/recommendations/shelves';
import type {PickedFile} from './platform/PickedFile';

export type PremiumFeature =
  'extraction' | 'chat' | 'bios' | 'recommendations' | 'yearStats' | 'import';

export type RankingKind =
  | 'artists'
  | 'newArtists'
  | 'venues'
  | 'cities'
  | 'countries'
  | 'festivals'
  | 'tours'
  | 'songs'
  | 'companions';

export interface TicketFile extends PickedFile {
  format: BookingFormat | 'image' | 'other';
}

/** The prefilled values of a concert that is not saved yet. */
export interface ConcertDraft {
  values: Partial<ConcertInput>;
  /** Selects the notice above the form. */
  source?: 'description' | 'scan' | 'failedExtraction' | 'photos';
  /** The fields that the form highlights. */
  uncertainFields?: (keyof ConcertInput)[];
  /** Become ticket attachments on save. */
  ticketFiles?: PickedFile[];
  /** The screen that a save returns to, in place of opening the concert. */
  returnRoute?: 'ScanBatch';
}

export type TabParamList = {
  Home: undefined;
  Stats: undefined;
  Map: undefined;
  Discover: {segment?: 'recommendations' | 'wishlist'} | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  VerifyCode: {email: string};
  MusicOnboarding: undefined;
  SharedTicket: {token: string};

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddConcert: {draft?: ConcertDraft} | undefined;
  EditConcert: {concertId: string; section?: 'notes' | 'doorsTime'};
  ConcertDetail: {concertId: string};
  /** Resolves a deep link: the concert that matches `name`, or the next concert. */
  ConcertLookup: {name?: string} | undefined;
  SetlistEditor: {concertId: string; artistId?: string};
  Attachments: {concertId: string};
  AttachmentViewer: {concertId: string; attachmentId: string};
  MorningAfter: {concertId: string};
  ShareConcert: {concertId: string};
  Playlist: {concertId: string};

  /** `filterLabel` names `filter` on its chip, such as "Saturdays in 2026". */
  Search:
    | {
        filter?: ConcertFilter;
        filterLabel?: string;
        text?: string;
        segment?: 'artists';
      }
    | undefined;
  AddPhotos: undefined;
  Diary: {filter?: ConcertFilter} | undefined;
  /** `concertId` is any day of the edition. */
  Festival: {concertId: string};
  Companion: {name: string};
  Tour: {name: string; artistId: string};
  Song: {title: string; artistId: string};
  Songs: {filter: ConcertFilter; artistId: string};
  Artist: {artistId: string};
  ArtistMatch: {artistId: string};
  MergeArtist: {artistId: string};
  Venue: {venueId: string};
  VenueLocation: {venueId: string};
  MergeVenue: {venueId: string};
  UnlocatedVenues: undefined;
  /** A null `year` stands for all years. */
  Ranking: {kind: RankingKind; year: number | null};
  Calendar: undefined;
  YearInReview: {year: number};
  Shelf: {shelfName: ShelfName};
  Album: {albumId: string};

  Describe: undefined;
  Scan: {file?: TicketFile} | undefined;
  ScanBatch: {files: TicketFile[]};
  PasteBooking: undefined;
  AskHistory: undefined;
  /** `file` is one that another app opened in Stublight. */
  Import: {file?: PickedFile} | undefined;
  ImportHistory: undefined;
  Cleanup: undefined;
  Export: undefined;
  RecentlyDeleted: undefined;

  Paywall: {feature?: PremiumFeature} | undefined;
  Subscription: undefined;
  AccountSettings: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
  AppearanceSettings: undefined;
  UnitSettings: undefined;
  ReminderSettings: undefined;
  MusicSettings: undefined;
  SyncStatus: undefined;
  About: undefined;
  Privacy: undefined;
};

/** A route with its params, as `navigate` takes them. */
export type RouteLink = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

export type ScreenProps<Route extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Route>;
