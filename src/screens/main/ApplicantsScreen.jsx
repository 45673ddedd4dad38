import { useCallback } from 'react';
import { ApplicantBrowser } from '../../components/applicants/ApplicantBrowser';
import { ApplicantsSkeleton } from '../../components/applicants/ApplicantsSkeleton';
import { HomeNotices } from '../../components/applicants/HomeNotices';
import { NoApplicants } from '../../components/applicants/NoApplicants';
import { HomeHeader } from '../../components/layout/HomeHeader';
import { Screen } from '../../components/layout/Screen';
import { QueryState } from '../../components/ui/QueryState';
import { useApplicants } from '../../hooks/use-applicants';

export function ApplicantsScreen({ navigation }) {
  const query = useApplicants();
  const hasApplicants = query.data?.length > 0;
  const openApplicant = useCallback(
    applicantId => navigation.navigate('ApplicantDetail', { applicantId }),
    [navigation],
  );

  return (
    <Screen
      header={
        <HomeHeader title="Applicants" isRefreshing={query.isRefreshing} />
      }
      scrollable={!hasApplicants}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<ApplicantsSkeleton />}>
        {() =>
          hasApplicants ? (
            <ApplicantBrowser query={query} onOpen={openApplicant} />
          ) : (
            <>
              <HomeNotices />
              <NoApplicants
                onCreate={() => navigation.navigate('ApplicantForm')}
              />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
