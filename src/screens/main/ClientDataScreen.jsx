import Check from 'lucide-react-native/icons/check';
import { useMemo, useState } from 'react';
import { getFullName } from '../../../functions/domain/applicants';
import { ApplicantList } from '../../components/applicants/ApplicantList';
import { ClientDataMenu } from '../../components/applicants/ClientDataMenu';
import { DeleteApplicantSheet } from '../../components/applicants/DeleteApplicantSheet';
import { NoSearchResults } from '../../components/applicants/NoSearchResults';
import { useApplicantSearch } from '../../components/applicants/use-applicant-search';
import { WithdrawConsentSheet } from '../../components/applicants/WithdrawConsentSheet';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Banner } from '../../components/ui/Banner';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState } from '../../components/ui/QueryState';
import { SearchField } from '../../components/ui/SearchField';
import { useSession } from '../../contexts/session-context';
import { useApplicants } from '../../hooks/use-applicants';

/** Lets a user with no active plan export, withdraw consent for, or delete their own applicants. */
export function ClientDataScreen() {
  const query = useApplicants();
  return (
    <Screen
      header={<ScreenHeader title="Client data" />}
      scrollable={!query.data}
    >
      <QueryState query={query}>
        {() => <OwnApplicants query={query} />}
      </QueryState>
    </Screen>
  );
}

function OwnApplicants({ query }) {
  const { user } = useSession();
  const ownApplicants = useMemo(
    () => query.data.filter(({ ownerId }) => ownerId === user.id),
    [query.data, user.id],
  );
  const { searchText, setSearchText, results } =
    useApplicantSearch(ownApplicants);
  const [selectedApplicant, setSelectedApplicant] = useState(null);

  if (ownApplicants.length === 0) {
    return (
      <EmptyState
        isCentered
        icon={Check}
        title="No client data"
        message="Attesta holds no applicants for you."
      />
    );
  }
  return (
    <>
      <ApplicantList
        applicants={results}
        onSelect={setSelectedApplicant}
        onRefresh={query.refetch}
        emptyState={<NoSearchResults onClear={() => setSearchText('')} />}
        header={
          <>
            <Banner message="Without a plan you can still export a client’s file, withdraw their consent or delete it." />
            <SearchField
              placeholder="Search name, employer or ABN"
              value={searchText}
              onChangeText={setSearchText}
            />
          </>
        }
      />
      {selectedApplicant && (
        <ClientDataSheet
          applicant={selectedApplicant}
          onClose={() => setSelectedApplicant(null)}
        />
      )}
    </>
  );
}

function ClientDataSheet({ applicant, onClose }) {
  const [step, setStep] = useState('menu');

  if (step === 'withdrawConsent') {
    return <WithdrawConsentSheet applicant={applicant} onClose={onClose} />;
  }
  if (step === 'delete') {
    return <DeleteApplicantSheet applicant={applicant} onClose={onClose} />;
  }
  return (
    <BottomSheet visible title={getFullName(applicant)} onClose={onClose}>
      <ClientDataMenu
        applicant={applicant}
        onWithdrawConsent={() => setStep('withdrawConsent')}
        onDelete={() => setStep('delete')}
      />
    </BottomSheet>
  );
}
