import { StyleSheet, View } from 'react-native';
import {
  createThemedStyles,
  heights,
  radii,
  shadows,
  spacing,
} from '../../theme';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';
import { Text } from './Text';

const ICON_SIZE = 18;
const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  outline: 'textPrimary',
  text: 'primary',
  destructive: 'onPrimary',
  hero: 'heroButtonLabel',
};

/**
 * `variant`: primary, secondary, outline, text, destructive, or hero (on a
 * HeroCard). `size`: large or medium. A `disabledReason` disables the button
 * and is shown under it. A loading button keeps its width and ignores presses.
 */
export function Button({ disabledReason, style, ...buttonProps }) {
  const styles = useStyles();
  if (!disabledReason) return <ButtonBody style={style} {...buttonProps} />;

  return (
    <View style={[styles.withReason, style]}>
      <ButtonBody
        {...buttonProps}
        disabled
        accessibilityHint={disabledReason}
      />
      <Text variant="bodySmall" color="textSecondary" align="center">
        {disabledReason}
      </Text>
    </View>
  );
}

function ButtonBody({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const color = disabled ? 'textSecondary' : LABEL_COLORS[variant];
  const spinner = <Spinner size={ICON_SIZE} color={color} />;
  const isLabelHidden = loading && !icon;

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        styles[size],
        disabled && variant !== 'text' ? styles.disabled : styles[variant],
        style,
      ]}
      {...pressableProps}
    >
      <View style={[styles.content, isLabelHidden && styles.hidden]}>
        {icon && loading && spinner}
        {icon && !loading && (
          <Icon icon={icon} size={ICON_SIZE} color={color} />
        )}
        <Text
          variant={size === 'large' ? 'control' : 'body'}
          weight="semibold"
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </View>
      {isLabelHidden && <View style={styles.spinnerOverlay}>{spinner}</View>}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    withReason: { gap: spacing.sm },
    button: {
      justifyContent: 'center',
      borderRadius: radii.control,
      paddingVertical: spacing.sm,
    },
    large: { minHeight: heights.button, paddingHorizontal: spacing.lg },
    medium: { minHeight: heights.touchTarget, paddingHorizontal: spacing.card },
    primary: { backgroundColor: colors.primary, boxShadow: shadows.primary },
    secondary: { backgroundColor: colors.primarySubtle },
    outline: {
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.border,
    },
    text: { paddingHorizontal: spacing.sm },
    destructive: { backgroundColor: colors.danger },
    hero: { backgroundColor: colors.onHero },
    disabled: { backgroundColor: colors.surfaceMuted },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
    },
    label: { flexShrink: 1 },
    hidden: { opacity: 0 },
    spinnerOverlay: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
    },
  }),
);
