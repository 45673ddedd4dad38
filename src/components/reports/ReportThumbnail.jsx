import { StyleSheet, View } from 'react-native';
import { lightColors, shadows, spacing } from '../../theme';
import { BrandMark } from '../ui/BrandMark';

const LINE_WIDTHS = ['100%', '84%', '100%', '62%', '100%'];

/** A drawing of a report's first page. Like any page, it keeps its colours in dark mode. */
export function ReportThumbnail() {
  return (
    <View aria-hidden style={styles.page}>
      <View style={styles.masthead}>
        <BrandMark size={11} />
        <View style={styles.title} />
      </View>
      <View style={styles.summary} />
      {LINE_WIDTHS.map((width, index) => (
        <View key={index} style={[styles.line, { width }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    gap: spacing.xs,
    width: 68,
    height: 92,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: lightColors.border,
    borderRadius: 6,
    backgroundColor: lightColors.paper,
    boxShadow: shadows.card,
  },
  masthead: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: {
    width: 20,
    height: 3,
    borderRadius: 2,
    backgroundColor: lightColors.textPrimary,
  },
  summary: {
    height: 15,
    marginVertical: 1,
    borderRadius: 2,
    backgroundColor: lightColors.primarySubtle,
  },
  line: { height: 3, borderRadius: 2, backgroundColor: lightColors.border },
});
