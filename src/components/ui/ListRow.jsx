import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { spacing } from '../../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

/**
 * A row of a ListCard: an `icon` tile or any `leading` view, the title, a
 * `subtitle` (text or nested Text), then `children`. `trailing` is part of the
 * row; a `badge` sits beside the title alone, which leaves the subtitle the full
 * width. Both move under the text at large text sizes. `action` is a separate
 * control, kept outside the row's own button so that screen readers reach it.
 * `size`: regular, or compact for menus.
 */
export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone = 'primary',
  leading,
  badge,
  trailing,
  action,
  showChevron = false,
  size = 'regular',
  onPress,
  style,
  children,
  ...pressableProps
}) {
  const isLargeText = useIsLargeText();
  const isCompact = size === 'compact';

  const titleText = (
    <Text
      weight={isCompact ? 'medium' : 'semibold'}
      color={titleColor}
      numberOfLines={isLargeText ? 4 : 2}
      style={styles.title}
    >
      {title}
    </Text>
  );
  const content = (
    <View style={[styles.content, styles[size], action && styles.beforeAction]}>
      {leading}
      {icon && (
        <IconTile
          icon={icon}
          tone={tone}
          size={isCompact ? 'small' : 'medium'}
        />
      )}
      <View style={styles.texts}>
        {badge && !isLargeText ? (
          <View style={styles.titleRow}>
            {titleText}
            {badge}
          </View>
        ) : (
          titleText
        )}
        {subtitle ? (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
        {isLargeText && (badge || trailing) && (
          <View style={styles.stackedTrailing}>
            {badge}
            {trailing}
          </View>
        )}
      </View>
      {!isLargeText && trailing}
      {showChevron && (
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      )}
    </View>
  );

  return (
    <View style={[styles.row, style]}>
      {onPress ? (
        <TouchableRipple
          role="button"
          onPress={onPress}
          style={styles.main}
          {...pressableProps}
        >
          {content}
        </TouchableRipple>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
  },
  regular: { minHeight: 62, paddingVertical: 11 },
  compact: { minHeight: 52, paddingVertical: 10 },
  beforeAction: { paddingRight: spacing.xs },
  texts: { flex: 1, gap: 2 },
  title: { flexShrink: 1 },
  // The margin offsets a badge's extra height, so that rows stay equally tall.
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: -3,
    marginBottom: -1,
  },
  stackedTrailing: { alignItems: 'flex-start', marginTop: spacing.xs },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
});
