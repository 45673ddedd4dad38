import { IncomeOverview } from '../../components/income/IncomeOverview';
import { IncomeSkeleton } from '../../components/income/IncomeSkeleton';
import { StoredIncome } from '../../components/income/StoredIncome';
import { Screen } from '../../components/layout/Screen';
import { CacheNote } from '../../components/ui/CacheNote';
import { QueryState } from '../../components/ui/QueryState';
import { useApplicant } from '../../hooks/use-applicant';
import { useApplicantFile } from '../../hooks/use-applicant-file';
import { useIncomeComponents } from '../../hooks/use-income-components';

export function IncomeScreen({ route }) {
  const { applicantId } = route.params;
  const fileQuery = useApplicantFile(applicantId);
  // These two are cached on the phone, so they are listened to while online as well.
  const applicantQuery = useApplicant(applicantId);
  const componentsQuery = useIncomeComponents(applicantId);

  const content = (
    <QueryState query={fileQuery} skeleton={<IncomeSkeleton />}>
      {file => (
        <>
          <IncomeOverview file={file} />
          <CacheNote query={fileQuery} align="center" />
        </>
      )}
    </QueryState>
  );

  return (
    <Screen onRefresh={fileQuery.refetch}>
      {!fileQuery.data && !fileQuery.isDenied && componentsQuery.isFromCache ? (
        <StoredIncome
          applicantQuery={applicantQuery}
          componentsQuery={componentsQuery}
          fallback={content}
        />
      ) : (
        content
      )}
    </Screen>
  );
}
