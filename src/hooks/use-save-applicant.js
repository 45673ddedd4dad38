import { useState } from 'react';
import { useServices } from '../contexts/services-context';
import { useSession } from '../contexts/session-context';
import { createApplicant, updateApplicant } from '../lib/firebase/writes';
import { useOnlineMutation } from './use-online-mutation';

/** Returns a mutation that saves the form's values and resolves to the applicant's id. Without `applicantId` it creates one. */
export function useSaveApplicant(applicantId) {
  const { firebase, createUuid } = useServices();
  const { user } = useSession();
  const [newApplicantId] = useState(() => createUuid());

  return useOnlineMutation(async values => {
    if (applicantId) {
      await updateApplicant(firebase, applicantId, values);
      return applicantId;
    }
    await createApplicant(firebase, newApplicantId, values, user);
    return newApplicantId;
  });
}
