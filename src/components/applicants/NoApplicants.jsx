import FileCheck from 'lucide-react-native/icons/file-check';
import Plus from 'lucide-react-native/icons/plus';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Upload from 'lucide-react-native/icons/upload';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { EmptyState } from '../ui/EmptyState';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

/** The first run: what to do now, and the three steps that follow. */
export function NoApplicants({ onCreate }) {
  return (
    <EmptyState
      icon={UserPlus}
      title="No applicants yet"
      message="Add your first client to start building their income assessment."
      action={{ label: 'New applicant', icon: Plus, onPress: onCreate }}
    >
      <ListCard style={styles.steps}>
        <ListRow
          icon={Upload}
          title="Upload the evidence"
          subtitle="Payslips, statements and tax returns"
        />
        <ListRow
          icon={ScanSearch}
          title="Check the figures"
          subtitle="Each one is shown beside its page"
        />
        <ListRow
          icon={FileCheck}
          title="Share the report"
          subtitle="A PDF with notes and an audit trail"
        />
      </ListCard>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ steps: { marginTop: spacing.sm } });
