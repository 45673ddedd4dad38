import { doc, getDocFromServer } from 'firebase/firestore';
import { throwAppError } from './app-error';

/**
 * Returns the PlanService that reads the Team record. `getStatus(teamId)` resolves
 * to `{ planStatus, planTier, seatLimit }`, and `refresh()` reads the same team again.
 */
export function createPlanService({ firestore }) {
  let currentTeamId = null;

  async function getStatus(teamId) {
    currentTeamId = teamId;
    const snapshot = await getDocFromServer(
      doc(firestore, 'teams', teamId),
    ).catch(throwAppError);
    const { planStatus, planTier, seatLimit } = snapshot.data();
    return { planStatus, planTier, seatLimit };
  }

  return { getStatus, refresh: () => getStatus(currentTeamId) };
}
