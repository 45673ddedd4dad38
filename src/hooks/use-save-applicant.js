import { useState } from 'react';
import { useServices } from '../contexts/services-context';
import { useSession } from '../contexts/session-context';
import { createApplicant, updateApplicant } from '../lib/firebase/writes';
import { useOnlineMutation } from './use-online-mutation';

/** Returns a mutation that saves the form's values and resolves to the applicant's id. Without `applicant` it creates one. */
export function useSaveApplicant(applicant) {
  const { firebase, createUuid } = useServices();
  const { user } = useSession();
  const [newApplicantId] = useState(() => createUuid());

  return useOnlineMutation(async values => {
    if (applicant) {
      await updateApplicant(firebase, applicant, values);
      return applicant.id;
    }
    await createApplicant(firebase, newApplicantId, values, user);
    return newApplicantId;
  });
}
