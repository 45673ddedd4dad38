import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  createThemedStyles,
  heights,
  maxFontScales,
  radii,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import { Field } from './Field';
import { Icon } from './Icon';

/**
 * A labelled TextInput; other props, `ref` included, go to the input.
 * `trailing` is drawn inside the box, and `isValid` adds a tick there. A narrow
 * field turns off `showsErrorMessage` and lets its parent show the text.
 */
export function TextField({
  label,
  labelDetail,
  isOptional,
  hint,
  error,
  icon,
  trailing,
  isValid = false,
  showsErrorMessage = true,
  disabled = false,
  accessibilityLabel = label,
  onFocus,
  onBlur,
  style,
  boxStyle,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field
      label={label}
      labelDetail={labelDetail}
      isOptional={isOptional}
      hint={hint}
      error={showsErrorMessage ? error : undefined}
      style={style}
    >
      <View
        style={[
          styles.box,
          boxStyle,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          disabled && styles.disabled,
        ]}
      >
        {icon && (
          <Icon
            icon={icon}
            size={18}
            color="textSecondary"
            style={styles.icon}
          />
        )}
        <TextInput
          aria-label={accessibilityLabel}
          accessibilityHint={error || hint}
          editable={!disabled}
          maxFontSizeMultiplier={maxFontScales.content}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          selectionColor={colors.accent}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            disabled && styles.disabledInput,
            inputStyle,
          ]}
          {...inputProps}
        />
        {isValid && !error && (
          <Icon icon={CircleCheck} color="success" style={styles.validIcon} />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: heights.input,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    // A shadow thickens the border without moving the text.
    focused: {
      borderColor: colors.primary,
      boxShadow: `inset 0 0 0 1px ${colors.primary}`,
    },
    invalid: {
      borderColor: colors.danger,
      boxShadow: `inset 0 0 0 1px ${colors.danger}`,
    },
    disabled: {
      borderColor: colors.border,
      backgroundColor: colors.surfaceMuted,
    },
    icon: { marginLeft: spacing.card, marginRight: -spacing.xs },
    validIcon: { marginRight: spacing.card },
    // No lineHeight: on iOS it pushes a single-line input's text off centre.
    input: {
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      paddingHorizontal: spacing.card,
      paddingVertical: spacing.sm,
      fontFamily: typography.control.fontFamily,
      fontSize: typography.control.fontSize,
      color: colors.textPrimary,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    multilineInput: {
      minHeight: 90,
      maxHeight: 180,
      paddingTop: spacing.md,
      textAlignVertical: 'top',
    },
    disabledInput: { color: colors.textSecondary },
  }),
);
