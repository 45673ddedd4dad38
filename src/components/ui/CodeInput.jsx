import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Field } from './Field';
import { Text } from './Text';

/**
 * One box per digit, drawn under a single invisible input, so that paste,
 * one-time-code autofill and screen readers all see an ordinary text field.
 */
export function CodeInput({
  label,
  length,
  value,
  onChangeText,
  error,
  ...inputProps
}) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const caretIndex = isFocused ? value.length : null;

  // maxLength would cut a pasted "482 917" before its space is removed.
  function handleChangeText(text) {
    const digits = text.replace(/\D/g, '').slice(0, length);
    if (digits !== value) onChangeText(digits);
  }

  return (
    <Field error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === caretIndex && styles.activeBox,
                Boolean(error) && styles.invalidBox,
              ]}
            >
              {index === caretIndex ? (
                <View style={styles.caret} />
              ) : (
                <Text variant="titleLarge" weight="semibold">
                  {value[index]}
                </Text>
              )}
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          style={styles.input}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    boxes: { flexDirection: 'row', gap: spacing.sm },
    box: {
      flex: 1,
      height: 58,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.borderStrong,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    activeBox: { borderWidth: 2, borderColor: colors.primary },
    invalidBox: { borderColor: colors.danger },
    caret: { width: 2, height: 22, backgroundColor: colors.primary },
    // iOS sends no touches to a view with an opacity of 0.01 or less.
    input: {
      position: 'absolute',
      inset: 0,
      opacity: 0.02,
      color: colors.transparent,
    },
  }),
);
