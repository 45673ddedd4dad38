export const FUNCTIONS_REGION = 'australia-southeast1';

/** The text that a user types to confirm a permanent deletion. */
export const DELETE_CONFIRMATION = 'DELETE';

/**
 * Actions with the same memory and secret requirements share one callable
 * function, so that a rarely used action does not pay for its own cold start.
 */
export const ACTIONS_BY_FUNCTION = {
  runSignInAction: ['requestSignInCode', 'verifySignInCode'],
  runTeamAction: [
    'renameTeam',
    'inviteMember',
    'resendInvitation',
    'revokeInvitation',
    'acceptInvitation',
    'declineInvitation',
    'removeMember',
    'transferAdminRole',
    'savePolicy',
    'deletePolicy',
    'deleteAccount',
  ],
  runApplicantAction: [
    'saveDocument',
    'retryDocument',
    'reanalyseDocument',
    'deleteDocument',
    'decideFlag',
    'setInclusion',
    'choosePolicy',
    'refreshAssessment',
    'withdrawConsent',
    'deleteApplicant',
  ],
  runReportAction: ['generateReport', 'exportApplicant', 'createLenderPack'],
};

/** Returns the name of the callable function that serves `action`. Its request data is `{ action, payload }`. */
export function getFunctionName(action) {
  return Object.keys(ACTIONS_BY_FUNCTION).find(functionName =>
    ACTIONS_BY_FUNCTION[functionName].includes(action),
  );
}
