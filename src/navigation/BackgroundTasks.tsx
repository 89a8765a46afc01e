import {useEffect, useState, type ReactNode} from 'react';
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
import {usePlatform} from '../platform/PlatformContext';
import {useCapabilities} from '../store/capabilitiesApi';

/** Lets the first screen's queries and render go first. */
const MAINTENANCE_DELAY_MS = 500;

/** Each task derives its work from stored state, so a late start loses nothing. */
function MaintenanceTasks(): null {
  useTokenRevocation();
  usePurchaseConfirmation();
  useAttachmentTransfers();
  useVenueLocator();
  useArtistImageMatcher();
  useNotificationReconciler();
  useSnapshotPublisher();
  return null;
}

/** The work that belongs to no screen. It stays mounted while signed out, so that it can clean up. */
export function BackgroundTasks(): ReactNode {
  const {snapshotPublisher} = usePlatform();
  const [isMaintenanceDue, setIsMaintenanceDue] = useState(false);
  useDeviceCleanup();
  useAccountRefresh();
  useEntitlementSync();
  usePlaybackController();
  useNotificationNavigation();
  useIncomingFiles();
  // Sections of a linked screen depend on the reply, and would shift it if they came late.
  useCapabilities();
  useEffect(() => snapshotPublisher.enableDeepLinks(), [snapshotPublisher]);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsMaintenanceDue(true),
      MAINTENANCE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return isMaintenanceDue && <MaintenanceTasks />;
}
