import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { durationsMs, radii, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const STATUS_PRESETS = {
  queued: { label: 'Queued', tone: 'neutral', icon: Clock },
  uploading: { label: 'Uploading', tone: 'info', icon: ArrowUp },
  analysing: { label: 'Analysing', tone: 'primary' },
  needsReview: { label: 'Needs review', tone: 'warning', icon: Eye },
  verified: { label: 'Verified', tone: 'success', icon: Check },
  failed: { label: 'Failed', tone: 'danger', icon: X },

  info: { label: 'Info', tone: 'info', icon: Info },
  warning: { label: 'Warning', tone: 'warning', icon: TriangleAlert },
  risk: { label: 'Risk', tone: 'danger', icon: ShieldAlert },
  resolved: { label: 'Resolved', tone: 'success', icon: Check },
  dismissed: { label: 'Dismissed', tone: 'neutral', icon: Minus },

  corrected: { label: 'Corrected', tone: 'primary', icon: Pencil },

  active: { label: 'Active', tone: 'success', icon: Check },
  expired: { label: 'Expired', tone: 'warning', icon: Clock },
  none: { label: 'No plan', tone: 'neutral', icon: Minus },
};

const COLOR_TRANSITION = {
  transitionProperty: 'backgroundColor',
  transitionDuration: durationsMs.indicator,
};

/**
 * A pill for a document, flag, field or plan `status`. `label`, `tone` and
 * `icon` override the status's own, or make a chip without one. A recycled row
 * turns off `isAnimated`, or its colour would fade from the previous item's.
 */
export const StatusChip = memo(function StatusChip({
  status,
  label,
  tone,
  icon,
  isAnimated = true,
  style,
}) {
  const { colors } = useTheme();
  const preset = STATUS_PRESETS[status] ?? { tone: 'neutral' };
  const chipTone = tone ?? preset.tone;
  const chipIcon = icon ?? preset.icon;
  const Container = isAnimated ? Animated.View : View;

  return (
    <Container
      style={[
        styles.chip,
        { backgroundColor: colors[`${chipTone}Subtle`] },
        isAnimated && COLOR_TRANSITION,
        style,
      ]}
    >
      {status === 'analysing' && <Spinner size={13} color={chipTone} />}
      {chipIcon && (
        <Icon icon={chipIcon} size={13} color={chipTone} strokeWidth={2.25} />
      )}
      <Text
        variant="caption"
        weight="semibold"
        color={chipTone}
        numberOfLines={1}
      >
        {label ?? preset.label}
      </Text>
    </Container>
  );
});

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
