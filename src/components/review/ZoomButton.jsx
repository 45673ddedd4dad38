import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { IconButton } from '../ui/IconButton';

/** Zooms a `viewport` without a pinch, for one-handed and assistive use. */
export function ZoomButton({ viewport, style }) {
  return (
    <IconButton
      variant="outline"
      icon={viewport.isZoomed ? ZoomOut : ZoomIn}
      label={viewport.isZoomed ? 'Zoom out' : 'Zoom in'}
      onPress={() => viewport.toggleZoom()}
      style={style}
    />
  );
}
