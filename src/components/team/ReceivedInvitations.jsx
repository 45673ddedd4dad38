import MailX from 'lucide-react-native/icons/mail-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, getLocalDate } from '../../../functions/domain/dates';
import { useReceivedInvitations } from '../../hooks/use-received-invitations';
import { spacing } from '../../theme';
import { AdaptiveListRow } from '../ui/AdaptiveListRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmActionSheet } from '../ui/ConfirmActionSheet';
import { AcceptInvitationSheet } from './AcceptInvitationSheet';

/** One card for each invitation that the signed-in user can accept or decline. */
export function ReceivedInvitations() {
  const { data: invitations = [] } = useReceivedInvitations();
  return invitations.map(invitation => (
    <InvitationCard key={invitation.id} invitation={invitation} />
  ));
}

function InvitationCard({ invitation }) {
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const expiryDate = formatDate(getLocalDate(invitation.expiresAt), {
    hasYear: false,
  });

  return (
    <Card padded={false} tone="accent">
      <AdaptiveListRow
        icon={Users}
        title={`Invitation to ${invitation.teamName}`}
        subtitle={`From ${invitation.invitedByName} · expires ${expiryDate}`}
      />
      <View style={styles.buttons}>
        <Button
          label="Accept"
          size="medium"
          onPress={() => setOpenSheetName('accept')}
          style={styles.button}
        />
        <Button
          label="Decline"
          variant="outline"
          size="medium"
          onPress={() => setOpenSheetName('decline')}
          style={styles.button}
        />
      </View>
      {openSheetName === 'accept' && (
        <AcceptInvitationSheet invitation={invitation} onClose={closeSheet} />
      )}
      {openSheetName === 'decline' && (
        <ConfirmActionSheet
          icon={MailX}
          tone="danger"
          title="Decline this invitation?"
          message={`To join ${invitation.teamName} later, you’ll need a new one.`}
          confirmLabel="Decline invitation"
          actionName="declineInvitation"
          payload={{ invitationId: invitation.id }}
          successToast={{ title: 'Invitation declined' }}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingBottom: spacing.card,
  },
  button: { flexGrow: 1 },
});
