import { assessForReport } from '../domain/reports/index.js';
import { getUserName } from './audit-events.js';
import { createConflictError } from './commit-change.js';
import { buildFlagDetail } from './flag-records.js';
import { stageReassessment } from './reassessment.js';

const DECISION_ACTIONS = {
  resolved: 'flagResolved',
  dismissed: 'flagDismissed',
};

/** Returns the stored or report-only flag with the `fingerprint` that the user saw, so a decision never covers values that changed meanwhile. */
function requireFlag(input, { flagId, fingerprint }) {
  const isMatch = flag =>
    flag.id === flagId && flag.fingerprint === fingerprint;
  const match =
    input.flags.find(isMatch) ??
    assessForReport(input).flags.find(
      flag => flag.isReportOnly && isMatch(flag),
    );
  if (!match) {
    throw createConflictError(
      'This flag has changed since you opened it. Check it again.',
    );
  }
  const { isReportOnly, ...flag } = match;
  return flag;
}

/** Resolves or dismisses a flag with the user's note. */
export async function decideFlag(change, payload) {
  const { state, note, assessedOn } = payload;
  const editRecords = ({ documents, flags }, settings) => {
    const { applicant, user } = change;
    const flag = requireFlag(
      { ...settings, applicant, documents, flags },
      payload,
    );
    if (flag.state === state && flag.note === note) {
      return {};
    }
    change.addAuditEvent(DECISION_ACTIONS[state], {
      ...buildFlagDetail(flag),
      note,
    });
    const decided = {
      ...flag,
      state,
      note,
      resolvedBy: user.id,
      resolvedByName: getUserName(user),
      resolvedAt: new Date().toISOString(),
    };
    return { flags: [...flags.filter(({ id }) => id !== flag.id), decided] };
  };
  await stageReassessment(change, { assessedOn, editRecords });
}
