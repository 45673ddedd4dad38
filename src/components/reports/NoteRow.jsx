import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../ui/Text';

/** A ListCard row whose `text` runs under both its title and its status `chip`. */
export function NoteRow({ title, chip, text }) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <Text variant="bodySmall" weight="semibold" style={styles.title}>
          {title}
        </Text>
        {chip}
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.card, paddingVertical: 10 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexBasis: '55%' },
});
