import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';

/** A ListCard row whose `text` runs under both its title and its status `chip`. */
export function NoteRow({ title, chip, text, onPress }) {
  const Container = onPress ? PressableScale : View;
  return (
    <Container accessible onPress={onPress} style={styles.row}>
      <View style={styles.heading}>
        <Text variant="bodySmall" weight="semibold" style={styles.title}>
          {title}
        </Text>
        {chip}
        {onPress && (
          <Icon icon={ChevronRight} size={16} color="textSecondary" />
        )}
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {text}
      </Text>
    </Container>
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
