import { IncomeOverview } from '../../components/income/IncomeOverview';
import { StoredIncome } from '../../components/income/StoredIncome';
import { Screen } from '../../components/layout/Screen';
import { CacheNote } from '../../components/ui/CacheNote';
import { QueryState } from '../../components/ui/QueryState';
import { SkeletonBlock } from '../../components/ui/SkeletonBlock';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { useApplicant } from '../../hooks/use-applicant';
import { useApplicantFile } from '../../hooks/use-applicant-file';
import { useIncomeComponents } from '../../hooks/use-income-components';
import { radii } from '../../theme';

const HERO_SKELETON_HEIGHT = 156;

export function IncomeScreen({ route }) {
  const { applicantId } = route.params;
  const fileQuery = useApplicantFile(applicantId);
  // These two are cached on the phone, so they are listened to while online as well.
  const applicantQuery = useApplicant(applicantId);
  const componentsQuery = useIncomeComponents(applicantId);

  const content = (
    <QueryState
      query={fileQuery}
      skeleton={
        <>
          <SkeletonBlock height={HERO_SKELETON_HEIGHT} radius={radii.hero} />
          <SkeletonList />
        </>
      }
    >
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
