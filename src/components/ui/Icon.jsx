import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';

/** Draws a lucide icon in a colour token. Icons are decoration to screen readers. */
export const Icon = memo(function Icon({
  icon: LucideIcon,
  size = 20,
  color = 'textPrimary',
  strokeWidth = 2,
  style,
}) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <LucideIcon size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
});
