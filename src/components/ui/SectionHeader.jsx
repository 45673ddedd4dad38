import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const ACTION_HIT_SLOP = 13;

/** A title above a card, with a `detail` (text or an element) or a link on the right. */
export function SectionHeader({ title, detail, actionLabel, onAction, style }) {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" weight="semibold" style={styles.title}>
        {title}
      </Text>
      {detail == null || isValidElement(detail) ? (
        detail
      ) : (
        <Text variant="bodySmall" color="textSecondary">
          {detail}
        </Text>
      )}
      {actionLabel ? (
        <PressableScale hitSlop={ACTION_HIT_SLOP} onPress={onAction}>
          <Text variant="bodySmall" weight="semibold" color="primary">
            {actionLabel}
          </Text>
        </PressableScale>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins shift the header within the screen's gap, towards its card.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginTop: 2,
    marginBottom: -spacing.xs,
    paddingHorizontal: 2,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
