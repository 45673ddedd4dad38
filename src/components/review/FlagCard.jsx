import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { PressableScale } from '../ui/PressableScale';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';

/** An open flag. `onOpen` receives the state that the user is about to give it. */
export function FlagCard({ flag, canEdit, onSelect, onOpen }) {
  return (
    <Card style={styles.card}>
      <PressableScale
        accessibilityHint="Shows this flag on the page"
        onPress={onSelect}
        style={styles.texts}
      >
        <View style={styles.heading}>
          <Text weight="semibold" style={styles.title}>
            {flag.title}
          </Text>
          <StatusChip status={flag.severity} />
        </View>
        <Text variant="bodySmall" color="textSecondary">
          {flag.message}
        </Text>
      </PressableScale>
      {canEdit ? (
        <View style={styles.buttons}>
          <Button
            label="Resolve"
            accessibilityLabel={`Resolve: ${flag.title}`}
            variant="secondary"
            size="medium"
            onPress={() => onOpen('resolved')}
            style={styles.button}
          />
          <Button
            label="Dismiss"
            accessibilityLabel={`Dismiss: ${flag.title}`}
            variant="outline"
            size="medium"
            onPress={() => onOpen('dismissed')}
            style={styles.button}
          />
        </View>
      ) : (
        <Button
          label="See evidence"
          variant="outline"
          size="medium"
          onPress={() => onOpen('resolved')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  texts: { gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
