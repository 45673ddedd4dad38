export const PLAN_TIER_LABELS = { individual: 'Individual', team: 'Team' };
