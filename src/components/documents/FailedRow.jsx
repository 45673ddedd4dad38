import FileX from 'lucide-react-native/icons/file-x';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AdaptiveListRow } from '../ui/AdaptiveListRow';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** The row of a failed upload or analysis. `retry` holds the Retry button's props, for a user who may use it. */
export function FailedRow({ fileName, reason, retry, onPress }) {
  return (
    <AdaptiveListRow
      icon={FileX}
      tone="danger"
      title={fileName}
      subtitle={<Text color="danger">Failed · {reason}</Text>}
      onPress={onPress}
      action={
        retry && (
          <Button
            label="Retry"
            accessibilityLabel={`Retry ${fileName}`}
            variant="secondary"
            size="medium"
            style={styles.retry}
            {...retry}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  retry: { marginRight: spacing.sm, paddingHorizontal: spacing.card },
});
