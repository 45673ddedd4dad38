import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { getFullName } from '../../../functions/domain/applicants';
import {
  listDocumentItems,
  listPeriodItems,
} from '../../../functions/domain/comparison';
import { ComparisonPanel } from '../../components/comparison/ComparisonPanel';
import { ComparisonSkeleton } from '../../components/comparison/ComparisonSkeleton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { QueryState } from '../../components/ui/QueryState';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useApplicantFile } from '../../hooks/use-applicant-file';
import { useEditAccess } from '../../hooks/use-edit-access';
import { useIncomeAssessment } from '../../hooks/use-income-assessment';

const MODE_OPTIONS = [
  { value: 'period', label: 'Periods' },
  { value: 'document', label: 'Documents' },
];

export function ComparisonScreen({ route }) {
  const fileQuery = useApplicantFile(route.params.applicantId);
  const subtitle = fileQuery.data && getFullName(fileQuery.data.applicant);
  return (
    <Screen header={<ScreenHeader title="Compare" subtitle={subtitle} />}>
      <QueryState query={fileQuery} skeleton={<ComparisonSkeleton />}>
        {file => <ComparisonModes file={file} />}
      </QueryState>
    </Screen>
  );
}

function ComparisonModes({ file }) {
  const { applicant, documents } = file;
  const navigation = useNavigation();
  const { canUpload } = useEditAccess(applicant);
  const { assessment, depositMatches } = useIncomeAssessment(file);
  const itemsByMode = useMemo(
    () => ({
      period: listPeriodItems({ assessment, documents, depositMatches }),
      document: listDocumentItems({ documents, depositMatches }),
    }),
    [assessment, documents, depositMatches],
  );
  const [mode, setMode] = useState(
    itemsByMode.period.length > 1 ? 'period' : 'document',
  );
  const openUpload = () =>
    navigation.navigate('Upload', { applicantId: applicant.id });

  return (
    <>
      <SegmentedControl
        label="What to compare"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      <ComparisonPanel
        key={mode}
        items={itemsByMode[mode]}
        noun={mode}
        onUpload={canUpload ? openUpload : undefined}
      />
    </>
  );
}
