import { renderHook } from '@testing-library/react-native';
import { useReportPreview } from '../../../src/hooks/use-report-preview';
import { buildApplicant, buildPayslip } from '../../support/builders';

const mockMutate = jest.fn();

jest.mock('../../../src/contexts/services-context', () => ({
  useServices: () => ({
    createUuid: jest.requireActual('node:crypto').randomUUID,
  }),
}));
jest.mock('../../../src/contexts/session-context', () => ({
  useSession: () => ({ user: { displayName: 'Hannah Whitlock' } }),
}));
jest.mock('../../../src/hooks/use-team', () => ({ useTeam: () => ({}) }));
jest.mock('../../../src/hooks/use-action', () => ({
  useAction: () => ({ mutate: mockMutate }),
}));

const FILE = { applicant: buildApplicant(), documents: [buildPayslip()] };
const AT = '2026-12-10T00:00:00.000Z';
const REPORT_EVENT = {
  action: 'reportGenerated',
  detail: { version: 1, annualIncomeCents: 7_800_000 },
  at: AT,
};
const DECISION_EVENT = {
  action: 'flagResolved',
  detail: { title: 'No matching bank deposit', note: 'Paid to her offset.' },
  at: AT,
};

/** Generates, receives `auditEvents`, generates again, and returns the number of distinct request ids. */
function countRequestIds(auditEvents) {
  mockMutate.mockClear();
  const { result, rerender } = renderHook(
    events => useReportPreview(FILE, events),
    { initialProps: [] },
  );
  result.current.generateReport();
  rerender(auditEvents);
  result.current.generateReport();
  return new Set(mockMutate.mock.calls.map(([{ requestId }]) => requestId))
    .size;
}

test('a retry after a lost response repeats the request id', () => {
  expect(countRequestIds([REPORT_EVENT])).toBe(1);
});

test('a retry after an edit that keeps the total is a new request', () => {
  expect(countRequestIds([REPORT_EVENT, DECISION_EVENT])).toBe(2);
});
