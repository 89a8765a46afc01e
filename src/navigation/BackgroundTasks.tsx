import {useAccountRefresh} from '../features/account/useAccountRefresh';
import {useAttachmentTransfers} from '../features/attachments/useAttachmentTransfers';
import {useDeviceCleanup} from '../features/auth/useDeviceCleanup';
import {useArtistImageMatcher} from '../features/music/useArtistImageMatcher';
import {useVenueLocator} from '../features/places/useVenueLocator';
import {usePlaybackController} from '../features/player/usePlaybackController';
import {useEntitlementSync} from '../features/premium/useEntitlementSync';
import {useNotificationNavigation} from '../features/reminders/useNotificationNavigation';
import {useNotificationReconciler} from '../features/reminders/useNotificationReconciler';
import {useSnapshotPublisher} from '../features/widgets/useSnapshotPublisher';

/** The work that belongs to no screen. It stays mounted while signed out, so that it can clean up. */
export function BackgroundTasks(): null {
  useDeviceCleanup();
  useAccountRefresh();
  useEntitlementSync();
  useAttachmentTransfers();
  useVenueLocator();
  useArtistImageMatcher();
  usePlaybackController();
  useNotificationReconciler();
  useNotificationNavigation();
  useSnapshotPublisher();
  return null;
}
