/** A team's name until its admin chooses one. It is never shown to a lender. */
export const DEFAULT_TEAM_NAME = 'My brokerage';
