import {
  createDeniedError,
  createUnreachableError,
} from '../../src/lib/app-error';

const RESPONSES_BY_STATE = {
  none: async () => ({
    planStatus: 'none',
    planTier: 'individual',
    seatLimit: 1,
  }),
  active: async () => ({
    planStatus: 'active',
    planTier: 'team',
    seatLimit: 5,
  }),
  expired: async () => ({
    planStatus: 'expired',
    planTier: 'team',
    seatLimit: 5,
  }),
  slow: () => new Promise(() => {}),
  unreachable: () => Promise.reject(createUnreachableError()),
  refused: () => Promise.reject(createDeniedError({})),
};

/** Returns a PlanService fixed in one of the states above, until `setState` changes it. */
export function createFakePlanService(initialState) {
  let state = initialState;
  return {
    getStatus: () => RESPONSES_BY_STATE[state](),
    refresh: () => RESPONSES_BY_STATE[state](),
    setState(nextState) {
      state = nextState;
    },
  };
}
