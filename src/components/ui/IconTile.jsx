import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from './Icon';

const ICON_SIZES = { small: 17, medium: 20, large: 24, extraLarge: 28 };

/** An icon on a tinted square. `size`: small, medium, large or extraLarge. */
export function IconTile({ icon, tone = 'primary', size = 'medium', style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        styles[size],
        { backgroundColor: colors[`${tone}Subtle`] },
        style,
      ]}
    >
      <Icon icon={icon} size={ICON_SIZES[size]} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 32, height: 32, borderRadius: 10 },
  medium: { width: 40, height: 40, borderRadius: 12 },
  large: { width: 48, height: 48, borderRadius: 14 },
  extraLarge: { width: 56, height: 56, borderRadius: 17 },
});
