import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHaptics } from '../../hooks/use-haptics';
import { createThemedStyles, spacing, typography } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const STEP_PCT = 5;
const PRESET_OPTIONS = [0, 50, 80, 100].map(value => ({
  value,
  label: `${value}%`,
}));

/** A whole percentage from 0 to 100, chosen by steps, by preset or by typing. */
export function PercentStepper({ value, onChange }) {
  const styles = useStyles();
  const haptics = useHaptics();
  const [typedText, setTypedText] = useState(null);

  function selectPercent(percent) {
    setTypedText(null);
    onChange(percent);
  }

  function stepPercent(difference) {
    haptics.playSelection();
    selectPercent(Math.min(Math.max(value + difference, 0), 100));
  }

  function handleChangeText(text) {
    if (!/^\d*$/.test(text) || Number(text) > 100) return;
    setTypedText(text);
    onChange(Number(text));
  }

  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          variant="secondary"
          size="large"
          icon={Minus}
          label={`Decrease by ${STEP_PCT}%`}
          disabled={value === 0}
          onPress={() => stepPercent(-STEP_PCT)}
        />
        <TextField
          accessibilityLabel="Percentage included"
          value={typedText ?? String(value)}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          maxLength={3}
          maxFontSizeMultiplier={1}
          onChangeText={handleChangeText}
          onBlur={() => setTypedText(null)}
          trailing={
            <Text
              variant="display"
              maxFontSizeMultiplier={1}
              style={styles.percentSign}
            >
              %
            </Text>
          }
          boxStyle={styles.box}
          inputStyle={styles.input}
        />
        <IconButton
          variant="secondary"
          size="large"
          icon={Plus}
          label={`Increase by ${STEP_PCT}%`}
          disabled={value === 100}
          onPress={() => stepPercent(STEP_PCT)}
        />
      </View>
      <SegmentedControl
        label="Common percentages"
        options={PRESET_OPTIONS}
        value={value}
        onChange={selectPercent}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
    },
    box: { width: 136, borderColor: colors.transparent },
    input: {
      paddingHorizontal: 0,
      paddingVertical: spacing.xs,
      fontFamily: typography.display.fontFamily,
      fontSize: typography.display.fontSize,
      textAlign: 'right',
    },
    percentSign: { paddingRight: spacing.xl },
  }),
);
