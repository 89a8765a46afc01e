import {useCapabilities} from '../../store/capabilitiesApi';
import {useIsOnline} from '../../store/hooks';

export function useMusicAvailability():
  'available' | 'offline' | 'notConfigured' {
  const capabilities = useCapabilities();
  const isOnline = useIsOnline();
  if (capabilities?.music === false) return 'notConfigured';
  return isOnline ? 'available' : 'offline';
}
