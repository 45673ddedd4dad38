import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';

/** Wraps one row of a virtualised list, so that the rows together look like a ListCard. */
export function ListCardItem({ isFirst, isLast, style, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    item: {
      overflow: 'hidden',
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    last: {
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
  }),
);
