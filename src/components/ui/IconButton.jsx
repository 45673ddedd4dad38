import { StyleSheet } from 'react-native';
import { createThemedStyles, heights, radii } from '../../theme';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';

const ICON_COLORS = {
  text: 'textPrimary',
  outline: 'textPrimary',
  secondary: 'primary',
};

/**
 * A button with only an icon; `label` is what a screen reader says.
 * `variant`: text, outline or secondary. `size`: medium or large.
 */
export function IconButton({
  icon,
  label,
  variant = 'text',
  size = 'medium',
  color = ICON_COLORS[variant],
  loading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, styles[size], styles[variant], style]}
      {...pressableProps}
    >
      {loading ? (
        <Spinner color={color} />
      ) : (
        <Icon
          icon={icon}
          size={variant === 'text' ? 22 : 20}
          color={disabled ? 'borderStrong' : color}
        />
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
    },
    medium: { width: heights.touchTarget, height: heights.touchTarget },
    large: { width: heights.button, height: heights.button },
    outline: {
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.border,
    },
    secondary: { backgroundColor: colors.primarySubtle },
  }),
);
