import { useMemo, useRef, useState } from 'react';
import { getLocalDate } from '../../functions/domain/dates';
import { buildReportModel } from '../../functions/domain/reports';
import { useServices } from '../contexts/services-context';
import { useSession } from '../contexts/session-context';
import { useAction } from './use-action';
import { useTeam } from './use-team';

/**
 * Builds the next report's model as the server will, and generates it. The server
 * refuses when its total differs from this model's, so the PDF matches the preview.
 */
export function useReportPreview(file, auditEvents) {
  const { createUuid } = useServices();
  const { user } = useSession();
  const teamName = useTeam().data?.name;
  const action = useAction('generateReport');
  const lastRequestRef = useRef(null);
  const [timeZone] = useState(
    () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
  const preparerName = user.displayName;

  const model = useMemo(
    () =>
      file &&
      auditEvents &&
      buildReportModel({
        ...file,
        auditEvents,
        assessedOn: getLocalDate(),
        version: (file.applicant.reportCount ?? 0) + 1,
        preparer: { name: preparerName, teamName },
        timeZone,
      }),
    [file, auditEvents, preparerName, teamName, timeZone],
  );

  /** A retry after a lost response reuses its id, unless the report's content has changed since. */
  function getRequestId() {
    const contentKey = JSON.stringify([
      model.annualIncomeCents,
      model.policy,
      model.preparer,
      auditEvents.filter(event => event.action !== 'reportGenerated').length,
    ]);
    if (lastRequestRef.current?.contentKey !== contentKey) {
      lastRequestRef.current = { contentKey, requestId: createUuid() };
    }
    return lastRequestRef.current.requestId;
  }

  function generateReport(onSuccess) {
    action.mutate(
      {
        applicantId: file.applicant.id,
        requestId: getRequestId(),
        expectedIncomeCents: model.annualIncomeCents,
        timeZone,
      },
      { onSuccess },
    );
  }

  return {
    model,
    generateReport,
    isGenerating: action.isPending,
    error: action.error,
  };
}
