import Info from 'lucide-react-native/icons/info';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import {
  formatFieldValue,
  isLowConfidence,
} from '../../../functions/domain/documents';
import { formatOriginalValues } from '../../../functions/domain/review';
import { spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function describeCorrection({ target, value }) {
  const originalText =
    target === 'field'
      ? formatFieldValue(value.name, value.originalValue)
      : formatOriginalValues(target, value);
  return {
    icon: Pencil,
    tone: 'primary',
    label: originalText ? 'Corrected' : 'Added',
    detail: originalText ? `was ${originalText}` : null,
  };
}

/** The marks under a review item's label, each as `{ icon, tone, label, detail }`. */
function listStatuses(item, openFlags) {
  const { value, definition } = item;
  if (value?.removed)
    return [{ icon: Minus, tone: 'neutral', label: 'Removed' }];

  const statuses = [];
  if (value?.corrected) statuses.push(describeCorrection(item));
  if (isLowConfidence(value)) {
    statuses.push({
      icon: Info,
      tone: 'info',
      label: 'Check value',
      detail: `${Math.floor(value.confidence * 100)}% confidence`,
    });
  }
  const severities = openFlags
    .filter(flag => flag.fieldNames.includes(definition?.name))
    .map(flag => flag.severity);
  if (severities.includes('risk')) {
    statuses.push({ icon: ShieldAlert, tone: 'danger', label: 'Risk flag' });
  } else if (severities.includes('warning')) {
    statuses.push({
      icon: TriangleAlert,
      tone: 'warning',
      label: 'Warning flag',
    });
  }
  return statuses;
}

/** Says whether a review item is corrected, uncertain or flagged. */
export function ValueStatus({ item, openFlags = [] }) {
  return listStatuses(item, openFlags).map(({ icon, tone, label, detail }) => (
    <View key={label} style={styles.status}>
      <Icon
        icon={icon}
        size={13}
        color={tone}
        strokeWidth={2.25}
        style={styles.icon}
      />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        <Text weight="semibold" color={tone}>
          {label}
        </Text>
        {detail ? ` · ${detail}` : null}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', gap: spacing.xs },
  icon: { marginTop: 1.5 },
  text: { flexShrink: 1 },
});
