import { useNavigation } from '@react-navigation/native';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { QueryFallback } from '../ui/QueryState';

/** The whole screen while an applicant `query` is loading, has failed or is denied. */
export function ApplicantFallback({ query }) {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title="Applicant" />}>
      <QueryFallback
        query={query}
        deniedMessage="This applicant was deleted, or you don’t have access. If you think you should, ask your team admin."
        deniedAction={{
          label: 'Back to applicants',
          onPress: () => navigation.popToTop(),
        }}
      />
    </Screen>
  );
}
