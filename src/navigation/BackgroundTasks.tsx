import {useAccountRefresh} from '../features/account/useAccountRefresh';
import {useDeviceCleanup} from '../features/account/useDeviceCleanup';
import {useTokenRevocation} from '../features/account/useTokenRevocation';
import {useAttachmentTransfers} from '../features/attachments/useAttachmentTransfers';
import {useIncomingFiles} from '../features/extraction/useIncomingFiles';
import {useVenueLocator} from '../features/map/useVenueLocator';
import {useArtistImageMatcher} from '../features/music/useArtistImageMatcher';
import {usePlaybackController} from '../features/music/usePlaybackController';
import {
  useEntitlementSync,
  usePurchaseConfirmation,
} from '../features/premium/useEntitlementSync';
import {useNotificationNavigation} from '../features/reminders/useNotificationNavigation';
import {useNotificationReconciler} from '../features/reminders/useNotificationReconciler';
import {useSnapshotPublisher} from '../features/widgets/useSnapshotPublisher';

/** The work that belongs to no screen. It stays mounted while signed out, so that it can clean up. */
export function BackgroundTasks(): null {
  useDeviceCleanup();
  useTokenRevocation();
  useAccountRefresh();
  useEntitlementSync();
  usePurchaseConfirmation();
  useAttachmentTransfers();
  useVenueLocator();
  useArtistImageMatcher();
  usePlaybackController();
  useNotificationReconciler();
  useNotificationNavigation();
  useIncomingFiles();
  useSnapshotPublisher();
  return null;
}
