import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../ui/Text';

/** A card's own title, with a `detail` on the right. */
export function CardHeading({ title, detail }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" weight="semibold">
        {title}
      </Text>
      {detail ? (
        <Text variant="bodySmall" color="textSecondary">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
