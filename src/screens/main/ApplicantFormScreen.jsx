import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { ApplicantFallback } from '../../components/applicants/ApplicantFallback';
import { ApplicantForm } from '../../components/applicants/ApplicantForm';
import { ClientDataMenu } from '../../components/applicants/ClientDataMenu';
import { DeleteApplicantSheet } from '../../components/applicants/DeleteApplicantSheet';
import { WithdrawConsentSheet } from '../../components/applicants/WithdrawConsentSheet';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Field } from '../../components/ui/Field';
import { useApplicant } from '../../hooks/use-applicant';
import { useScreenExit } from '../../hooks/use-screen-exit';
import { useToast } from '../../hooks/use-toast';

export function ApplicantFormScreen({ route }) {
  const applicantId = route.params?.applicantId;
  return applicantId ? (
    <EditApplicant applicantId={applicantId} />
  ) : (
    <NewApplicant />
  );
}

function NewApplicant() {
  const { isExiting, exitScreen } = useScreenExit();
  return (
    <ApplicantForm
      header={<ScreenHeader title="New applicant" leading="close" />}
      isExiting={isExiting}
      onSaved={applicantId =>
        exitScreen(StackActions.replace('ApplicantDetail', { applicantId }))
      }
    />
  );
}

function EditApplicant({ applicantId }) {
  const query = useApplicant(applicantId);
  const showToast = useToast();
  const { isExiting, exitScreen } = useScreenExit();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  // Deleting denies the live query, so this copy stays on show until the screen closes.
  const [applicantCopy, setApplicantCopy] = useState(null);
  const showsCopy = openSheetName === 'delete' || isExiting;
  const applicant = query.data ?? (showsCopy ? applicantCopy : null);
  if (!applicant) return <ApplicantFallback query={query} />;

  function openDeleteSheet() {
    setApplicantCopy(applicant);
    setOpenSheetName('delete');
  }

  function handleSaved() {
    showToast({ title: 'Applicant saved' });
    exitScreen();
  }

  return (
    <ApplicantForm
      header={<ScreenHeader title="Edit applicant" leading="close" />}
      applicant={applicant}
      isExiting={isExiting}
      onSaved={handleSaved}
    >
      <Field label="Client data">
        <ClientDataMenu
          applicant={applicant}
          onWithdrawConsent={() => setOpenSheetName('withdrawConsent')}
          onDelete={openDeleteSheet}
        />
      </Field>
      {openSheetName === 'withdrawConsent' && (
        <WithdrawConsentSheet applicant={applicant} onClose={closeSheet} />
      )}
      {openSheetName === 'delete' && (
        <DeleteApplicantSheet
          applicant={applicant}
          onDeleted={() => exitScreen(StackActions.popToTop())}
          onClose={closeSheet}
        />
      )}
    </ApplicantForm>
  );
}
