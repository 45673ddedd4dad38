import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import User from 'lucide-react-native/icons/user';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  APPLICANT_TYPE_LABELS,
  getFullName,
} from '../../../functions/domain/applicants';
import { formatCount } from '../../../functions/domain/text';
import { spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListRow } from '../ui/ListRow';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { formatTimeAgo } from '../ui/time-format';
import { getSummary } from './applicant-list';

// "No flags" is kept for checked evidence, so that an empty file never looks cleared.
function getChipProps(applicant) {
  const summary = getSummary(applicant);
  if (!applicant.consentGiven) return { label: 'No consent', icon: ShieldOff };
  if (summary.openFlagCount > 0) {
    return {
      status: summary.highestSeverity,
      label: formatCount(summary.openFlagCount, 'flag'),
    };
  }
  if (summary.needsReviewCount > 0) {
    return { status: 'needsReview', label: 'To review' };
  }
  return summary.verifiedCount > 0
    ? { label: 'No flags', tone: 'success', icon: Check }
    : { label: 'New', icon: CircleDashed };
}

export const ApplicantRow = memo(function ApplicantRow({
  applicant,
  showsOwner,
  now,
  onSelect,
}) {
  const fullName = getFullName(applicant);
  return (
    <ListRow
      leading={<InitialsAvatar name={fullName} />}
      title={fullName}
      subtitle={`${APPLICANT_TYPE_LABELS[applicant.type]} · ${formatTimeAgo(applicant.updatedAt, now)}`}
      trailing={<StatusChip {...getChipProps(applicant)} isAnimated={false} />}
      onPress={() => onSelect(applicant)}
    >
      {showsOwner && (
        <View style={styles.owner}>
          <Icon icon={User} size={12} color="textSecondary" />
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.ownerName}
          >
            {applicant.ownerName ?? 'A colleague'}
          </Text>
        </View>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  owner: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  ownerName: { flex: 1 },
});
