import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { isOpen } from '../../../functions/domain/checks';
import { spacing } from '../../theme';
import { EmptyState } from '../ui/EmptyState';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { FlagCard } from './FlagCard';
import { FlagDecisionSheet } from './FlagDecisionSheet';

/** A document's flags, open ones first, with the sheet that decides one. */
export function FlagList({ flags, file, access, onSelect }) {
  const [decision, setDecision] = useState(null);
  const decidedFlags = flags.filter(flag => !isOpen(flag));
  const decisionFlag = flags.find(({ id }) => id === decision?.flagId);

  function openDecision(flag, state) {
    onSelect(flag);
    setDecision({ flagId: flag.id, state });
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {flags.length === 0 && (
        <EmptyState
          icon={ShieldCheck}
          tone="success"
          title="No flags"
          message="None of the checks that could run found anything on this document."
        />
      )}
      {flags.filter(isOpen).map(flag => (
        <FlagCard
          key={flag.id}
          flag={flag}
          canEdit={access.canEdit}
          onSelect={() => onSelect(flag)}
          onOpen={state => openDecision(flag, state)}
        />
      ))}
      {decidedFlags.length > 0 && (
        <ListCard>
          {decidedFlags.map(flag => (
            <ListRow
              key={flag.id}
              title={flag.title}
              trailing={<StatusChip status={flag.state} />}
              onPress={() => openDecision(flag, flag.state)}
            >
              <Text variant="bodySmall" color="textSecondary" numberOfLines={3}>
                “{flag.note}”
              </Text>
            </ListRow>
          ))}
        </ListCard>
      )}
      {decisionFlag && (
        <FlagDecisionSheet
          flag={decisionFlag}
          initialState={decision.state}
          file={file}
          access={access}
          onClose={() => setDecision(null)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.lg,
  },
});
