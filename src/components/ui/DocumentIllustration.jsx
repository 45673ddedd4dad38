import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radii, shadows, useTheme } from '../../theme';
import { Icon } from './Icon';

const LINE_WIDTHS = [60, 48, 56, 30];

/** Two sheets of paper on a disc, with an `icon` badge in the given `tone`. */
export function DocumentIllustration({ icon, tone = 'primary' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.disc}>
      <View style={[styles.sheet, styles.backSheet]} />
      <View style={[styles.sheet, styles.frontSheet]}>
        <View style={[styles.line, styles.titleLine]} />
        {LINE_WIDTHS.map(width => (
          <View key={width} style={[styles.line, { width }]} />
        ))}
      </View>
      <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
        <Icon icon={icon} size={22} color="onPrimary" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    disc: {
      alignSelf: 'center',
      width: 160,
      height: 160,
      borderRadius: radii.pill,
      backgroundColor: colors.primarySubtle,
    },
    sheet: {
      position: 'absolute',
      borderWidth: 1,
      borderColor: colors.illustrationLine,
      borderRadius: 10,
      backgroundColor: colors.illustrationPaper,
      boxShadow: shadows.card,
    },
    backSheet: {
      top: 32,
      left: 29,
      width: 78,
      height: 102,
      transform: [{ rotate: '-9deg' }],
    },
    frontSheet: {
      top: 24,
      left: 42,
      width: 86,
      height: 110,
      gap: 8,
      paddingTop: 14,
      paddingLeft: 12,
    },
    line: {
      height: 6,
      borderRadius: 3,
      backgroundColor: colors.illustrationLine,
    },
    titleLine: { width: 30, backgroundColor: colors.accent },
    badge: {
      position: 'absolute',
      top: 100,
      left: 102,
      width: 44,
      height: 44,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      boxShadow: `0 0 0 4px ${colors.background}`,
    },
  }),
);
