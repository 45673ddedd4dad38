import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { ServicesProvider } from '../../../src/contexts/services-context';
import { useEditAccess } from '../../../src/hooks/use-edit-access';
import { createQueryClient } from '../../../src/lib/cache/query-client';
import { queryKeys } from '../../../src/lib/cache/query-keys';

jest.mock('../../../src/contexts/session-context', () => ({
  useSession: () => ({ user: { id: 'hannah', teamId: 'kestrel' } }),
}));
jest.useFakeTimers();

const PLAN_KEY = queryKeys.team('kestrel', 'plan');

function renderWithActivePlan() {
  const planService = { getStatus: jest.fn() };
  const queryClient = createQueryClient();
  queryClient.setQueryData(PLAN_KEY, { planStatus: 'active' });
  const { result } = renderHook(() => useEditAccess({ ownerId: 'hannah' }), {
    wrapper: ({ children }) => (
      <ServicesProvider services={{ planService }}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </ServicesProvider>
    ),
  });
  return { result, planService, queryClient };
}

test('does not request the plan when it mounts', () => {
  const { planService } = renderWithActivePlan();

  expect(planService.getStatus).not.toHaveBeenCalled();
});

test('disables edits when the plan expires', async () => {
  const { result, queryClient } = renderWithActivePlan();
  expect(result.current.canEdit).toBe(true);

  queryClient.setQueryData(PLAN_KEY, { planStatus: 'expired' });
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(result.current.canEdit).toBe(false);
});
