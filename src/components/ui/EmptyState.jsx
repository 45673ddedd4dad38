import { StyleSheet, View } from 'react-native';
import { useCanFitIllustration } from '../../hooks/use-can-fit-illustration';
import { spacing } from '../../theme';
import { Button } from './Button';
import { DocumentIllustration } from './DocumentIllustration';
import { IconTile } from './IconTile';
import { Text } from './Text';

/**
 * An illustration, a title, a short explanation and one `action` (Button
 * props). `children` follow at full width. `isCentered` fills the free height.
 * A short window or `isCompact` drops the illustration; a centred state then
 * shows an icon tile.
 */
export function EmptyState({
  icon,
  tone,
  title,
  titleVariant = 'title',
  message,
  action,
  isCentered = false,
  isCompact = false,
  style,
  children,
}) {
  const showsIllustration = useCanFitIllustration() && !isCompact;
  return (
    <View style={[styles.container, isCentered && styles.centered, style]}>
      {showsIllustration && <DocumentIllustration icon={icon} tone={tone} />}
      {!showsIllustration && isCentered && (
        <IconTile
          icon={icon}
          tone={tone}
          size="extraLarge"
          style={styles.tile}
        />
      )}
      <View style={styles.texts}>
        <Text role="heading" variant={titleVariant} align="center">
          {title}
        </Text>
        {message ? (
          <Text
            variant="paragraph"
            color="textSecondary"
            align="center"
            style={styles.message}
          >
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xl, paddingTop: spacing.xxl },
  centered: { flexGrow: 1, justifyContent: 'center', paddingBottom: 96 },
  tile: { alignSelf: 'center' },
  texts: { alignItems: 'center', gap: spacing.sm },
  message: { maxWidth: 300 },
  action: { alignSelf: 'center', minWidth: 210, maxWidth: '100%' },
});
