import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { createThemedStyles, radii, spacing } from '../../theme';
import { HeroSurface } from './HeroSurface';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * A screen's headline figure. `size`: large for an amount, medium for a phrase.
 * It takes a `badge` (`{ icon, label }`) or an `action` element on the right,
 * and `children` or `stats` (`{ value, label }`) below.
 */
export function HeroCard({
  label,
  value,
  size = 'large',
  badge,
  action,
  stats,
  style,
  children,
}) {
  const styles = useStyles();
  return (
    <HeroSurface style={[styles.card, style]}>
      <View style={styles.wrappingRow}>
        <View style={styles.headline}>
          <View style={styles.wrappingRow}>
            <Text variant="bodySmall" color="onHeroMuted">
              {label}
            </Text>
            {badge && <HeroBadge {...badge} />}
          </View>
          <Text
            variant={size === 'large' ? 'display' : 'titleLarge'}
            color="onHero"
          >
            {value}
          </Text>
        </View>
        {action}
      </View>
      {children}
      {stats && <HeroStats stats={stats} />}
    </HeroSurface>
  );
}

function HeroBadge({ icon, label }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      {icon && <Icon icon={icon} size={13} color="onHero" strokeWidth={2.25} />}
      <Text variant="caption" weight="semibold" color="onHero">
        {label}
      </Text>
    </View>
  );
}

function HeroStats({ stats }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.stats, isLargeText && styles.wrappedStats]}>
      {stats.map(stat => (
        <View key={stat.label} accessible style={!isLargeText && styles.stat}>
          <Text weight="semibold" color="onHero">
            {stat.value}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {stat.label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: { gap: spacing.md, padding: spacing.lg },
    wrappingRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      rowGap: spacing.sm,
    },
    headline: { flexGrow: 1, flexShrink: 1 },
    badge: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.heroBadge,
    },
    stats: {
      flexDirection: 'row',
      paddingTop: 10,
      borderTopWidth: 1,
      borderTopColor: colors.heroDivider,
    },
    wrappedStats: {
      flexWrap: 'wrap',
      columnGap: spacing.xxl,
      rowGap: spacing.sm,
    },
    stat: { flexGrow: 1, flexShrink: 1, minWidth: '31%' },
  }),
);
