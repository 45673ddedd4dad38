import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** The default icon of each tone, so that colour is never the only signal. */
export const TONE_ICONS = {
  neutral: Info,
  primary: Info,
  info: Info,
  success: Check,
  warning: TriangleAlert,
  danger: ShieldAlert,
};
