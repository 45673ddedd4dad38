import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsOnline } from '../../hooks/use-is-online';
import { NoticeBar } from './NoticeBar';

/** Stays under the header for as long as the phone is offline. */
export function OfflineBanner() {
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <NoticeBar
      icon={WifiOff}
      color="inverseOnSurface"
      backgroundColor="inverseSurface"
      message="Offline – will upload when connected"
    />
  );
}
