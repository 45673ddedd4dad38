import ShieldOff from 'lucide-react-native/icons/shield-off';
import { ConfirmActionSheet } from '../ui/ConfirmActionSheet';

export function WithdrawConsentSheet({ applicant, onClose }) {
  return (
    <ConfirmActionSheet
      icon={ShieldOff}
      tone="danger"
      title={`Withdraw ${applicant.givenName}’s consent?`}
      message="Uploads, analysis and new reports stop at once, and the audit trail records it. What is already stored stays until you delete the applicant."
      confirmLabel="Withdraw consent"
      cancelLabel="Keep consent"
      actionName="withdrawConsent"
      payload={{ applicantId: applicant.id }}
      successToast={{ title: 'Consent withdrawn' }}
      onClose={onClose}
    />
  );
}
