import { Switch } from 'react-native-paper';
import { useHaptics } from '../../hooks/use-haptics';
import { useTheme } from '../../theme';
import { StyleSheet, View } from 'react-native';
import { ListRow } from './ListRow';

/** A ListRow that acts as one switch, for touch and for screen readers. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
  disabled = false,
}) {
  const { colors } = useTheme();
  const haptics = useHaptics();

  function handlePress() {
    haptics.playSelection();
    onChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={title}
      accessibilityHint={subtitle}
      size="compact"
      title={title}
      subtitle={subtitle}
      icon={icon}
      disabled={disabled}
      onPress={handlePress}
      trailing={
        <View aria-hidden style={styles.switch}>
          <Switch
            value={value}
            disabled={disabled}
            thumbColor={colors.paper}
            trackColor={{ false: colors.borderStrong, true: colors.primary }}
            ios_backgroundColor={colors.borderStrong}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ switch: { pointerEvents: 'none' } });
