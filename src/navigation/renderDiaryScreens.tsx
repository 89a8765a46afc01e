import type {ReactElement} from 'react';
import {AccountSettingsScreen} from '../features/account/AccountSettingsScreen';
import {DeleteAccountScreen} from '../features/account/DeleteAccountScreen';
import {DevicesScreen} from '../features/account/DevicesScreen';
import {ArtistScreen} from '../features/artistsAndVenues/ArtistScreen';
import {MergeArtistScreen} from '../features/artistsAndVenues/MergeArtistScreen';
import {MergeVenueScreen} from '../features/artistsAndVenues/MergeVenueScreen';
import {VenueScreen} from '../features/artistsAndVenues/VenueScreen';
import {AttachmentsScreen} from '../features/attachments/AttachmentsScreen';
import {AttachmentViewerScreen} from '../features/attachments/AttachmentViewerScreen';
import {AskHistoryScreen} from '../features/chat/AskHistoryScreen';
import {CleanupScreen} from '../features/cleanup/CleanupScreen';
import {CompanionScreen} from '../features/companions/CompanionScreen';
import {MorningAfterScreen} from '../features/concertDay/MorningAfterScreen';
import {ConcertDetailScreen} from '../features/concertDetail/ConcertDetailScreen';
import {AddConcertScreen} from '../features/concertForm/AddConcertScreen';
import {EditConcertScreen} from '../features/concertForm/EditConcertScreen';
import {ConcertLookupScreen} from '../features/deepLinks/ConcertLookupScreen';
import {DiaryScreen} from '../features/diary/DiaryScreen';
import {ShelfScreen} from '../features/discover/ShelfScreen';
import {ExportScreen} from '../features/export/ExportScreen';
import {DescribeScreen} from '../features/extraction/DescribeScreen';
import {PasteBookingScreen} from '../features/extraction/PasteBookingScreen';
import {ScanBatchScreen} from '../features/extraction/ScanBatchScreen';
import {ScanScreen} from '../features/extraction/ScanScreen';
import {FestivalScreen} from '../features/festivals/FestivalScreen';
import {ImportHistoryScreen} from '../features/import/ImportHistoryScreen';
import {ImportScreen} from '../features/import/ImportScreen';
import {UnlocatedVenuesScreen} from '../features/map/UnlocatedVenuesScreen';
import {VenueLocationScreen} from '../features/map/VenueLocationScreen';
import {AlbumScreen} from '../features/music/AlbumScreen';
import {ArtistMatchScreen} from '../features/music/ArtistMatchScreen';
import {MusicSettingsScreen} from '../features/music/MusicSettingsScreen';
import {PlaylistScreen} from '../features/music/PlaylistScreen';
import {AddPhotosScreen} from '../features/photoImport/AddPhotosScreen';
import {PaywallScreen} from '../features/premium/PaywallScreen';
import {SubscriptionScreen} from '../features/premium/SubscriptionScreen';
import {RecentlyDeletedScreen} from '../features/recentlyDeleted/RecentlyDeletedScreen';
import {ReminderSettingsScreen} from '../features/reminders/ReminderSettingsScreen';
import {SearchScreen} from '../features/search/SearchScreen';
import {SetlistEditorScreen} from '../features/setlists/SetlistEditorScreen';
import {AboutScreen} from '../features/settings/AboutScreen';
import {AppearanceSettingsScreen} from '../features/settings/AppearanceSettingsScreen';
import {PrivacyScreen} from '../features/settings/PrivacyScreen';
import {SyncStatusScreen} from '../features/settings/SyncStatusScreen';
import {UnitSettingsScreen} from '../features/settings/UnitSettingsScreen';
import {ShareConcertScreen} from '../features/sharing/ShareConcertScreen';
import {SongScreen} from '../features/songs/SongScreen';
import {SongsScreen} from '../features/songs/SongsScreen';
import {CalendarScreen} from '../features/stats/CalendarScreen';
import {RankingScreen} from '../features/stats/RankingScreen';
import {YearInReviewScreen} from '../features/stats/YearInReviewScreen';
import {TourScreen} from '../features/tours/TourScreen';
import {RootStack} from './RootStack';
import {TabNavigator} from './TabNavigator';

// These stay ordinary cards: iOS would draw a native modal above the toast.
const SLIDE_UP_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
} as const;

/** With Metro's inline requires, `getComponent` loads a screen's modules on first use. */
export function renderDiaryScreens(): ReactElement {
  return (
    <>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      <RootStack.Screen
        name="AddConcert"
        getComponent={() => AddConcertScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <RootStack.Screen
        name="EditConcert"
        getComponent={() => EditConcertScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <RootStack.Screen
        name="ConcertDetail"
        getComponent={() => ConcertDetailScreen}
      />
      <RootStack.Screen
        name="ConcertLookup"
        getComponent={() => ConcertLookupScreen}
        options={{animation: 'none'}}
      />
      <RootStack.Screen
        name="SetlistEditor"
        getComponent={() => SetlistEditorScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <RootStack.Screen
        name="Attachments"
        getComponent={() => AttachmentsScreen}
      />
      <RootStack.Screen
        name="AttachmentViewer"
        getComponent={() => AttachmentViewerScreen}
        options={{animation: 'fade'}}
      />
      <RootStack.Screen
        name="ShareConcert"
        getComponent={() => ShareConcertScreen}
      />
      <RootStack.Screen name="Playlist" getComponent={() => PlaylistScreen} />
      <RootStack.Screen name="Search" getComponent={() => SearchScreen} />
      <RootStack.Screen
        name="AddPhotos"
        getComponent={() => AddPhotosScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <RootStack.Screen name="Diary" getComponent={() => DiaryScreen} />
      <RootStack.Screen name="Festival" getComponent={() => FestivalScreen} />
      <RootStack.Screen name="Companion" getComponent={() => CompanionScreen} />
      <RootStack.Screen name="Tour" getComponent={() => TourScreen} />
      <RootStack.Screen name="Song" getComponent={() => SongScreen} />
      <RootStack.Screen name="Songs" getComponent={() => SongsScreen} />
      <RootStack.Screen name="Artist" getComponent={() => ArtistScreen} />
      <RootStack.Screen
        name="ArtistMatch"
        getComponent={() => ArtistMatchScreen}
      />
      <RootStack.Screen
        name="MergeArtist"
        getComponent={() => MergeArtistScreen}
      />
      <RootStack.Screen name="Venue" getComponent={() => VenueScreen} />
      <RootStack.Screen
        name="VenueLocation"
        getComponent={() => VenueLocationScreen}
      />
      <RootStack.Screen
        name="MergeVenue"
        getComponent={() => MergeVenueScreen}
      />
      <RootStack.Screen
        name="UnlocatedVenues"
        getComponent={() => UnlocatedVenuesScreen}
      />
      <RootStack.Screen
        name="YearInReview"
        getComponent={() => YearInReviewScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <RootStack.Screen name="Ranking" getComponent={() => RankingScreen} />
      <RootStack.Screen name="Calendar" getComponent={() => CalendarScreen} />
      <RootStack.Screen name="Shelf" getComponent={() => ShelfScreen} />
      <RootStack.Screen
        name="MorningAfter"
        getComponent={() => MorningAfterScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <RootStack.Screen name="Album" getComponent={() => AlbumScreen} />
      <RootStack.Screen
        name="Describe"
        getComponent={() => DescribeScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <RootStack.Screen
        name="Scan"
        getComponent={() => ScanScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <RootStack.Screen
        name="ScanBatch"
        getComponent={() => ScanBatchScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <RootStack.Screen
        name="PasteBooking"
        getComponent={() => PasteBookingScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <RootStack.Screen
        name="AskHistory"
        getComponent={() => AskHistoryScreen}
      />
      <RootStack.Screen name="Import" getComponent={() => ImportScreen} />
      <RootStack.Screen
        name="ImportHistory"
        getComponent={() => ImportHistoryScreen}
      />
      <RootStack.Screen name="Cleanup" getComponent={() => CleanupScreen} />
      <RootStack.Screen name="Export" getComponent={() => ExportScreen} />
      <RootStack.Screen
        name="RecentlyDeleted"
        getComponent={() => RecentlyDeletedScreen}
      />
      <RootStack.Screen
        name="Paywall"
        getComponent={() => PaywallScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <RootStack.Screen
        name="Subscription"
        getComponent={() => SubscriptionScreen}
      />
      <RootStack.Screen
        name="AccountSettings"
        getComponent={() => AccountSettingsScreen}
      />
      <RootStack.Screen name="Devices" getComponent={() => DevicesScreen} />
      <RootStack.Screen
        name="DeleteAccount"
        getComponent={() => DeleteAccountScreen}
      />
      <RootStack.Screen
        name="AppearanceSettings"
        getComponent={() => AppearanceSettingsScreen}
      />
      <RootStack.Screen
        name="UnitSettings"
        getComponent={() => UnitSettingsScreen}
      />
      <RootStack.Screen
        name="ReminderSettings"
        getComponent={() => ReminderSettingsScreen}
      />
      <RootStack.Screen
        name="MusicSettings"
        getComponent={() => MusicSettingsScreen}
      />
      <RootStack.Screen
        name="SyncStatus"
        getComponent={() => SyncStatusScreen}
      />
      <RootStack.Screen name="About" getComponent={() => AboutScreen} />
      <RootStack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
    </>
  );
}
