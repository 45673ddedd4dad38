import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { getSeriesColor } from './series-colors';

/** The square that ties an income `category` to its part of a chart. */
export function SeriesSwatch({ category }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.swatch,
        { backgroundColor: getSeriesColor(colors, category) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
