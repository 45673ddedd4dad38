import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, memo, useMemo } from 'react';
import { groupBy } from '../../../functions/domain/collections';
import {
  compareItems,
  listPeriodItems,
} from '../../../functions/domain/comparison';
import {
  compareSources,
  listCommitments,
} from '../../../functions/domain/evidence';
import { formatCount } from '../../../functions/domain/text';
import { useEditAccess } from '../../hooks/use-edit-access';
import { useIncomeAssessment } from '../../hooks/use-income-assessment';
import { ComparisonTable } from '../comparison/ComparisonTable';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader } from '../ui/SectionHeader';
import { CommitmentList } from './CommitmentList';
import { DepositTable } from './DepositTable';
import { ExcludedIncomeNotices } from './ExcludedIncomeNotices';
import { InclusionSettings } from './InclusionSettings';
import { IncomeHero } from './IncomeHero';
import { NextStepNotice } from './NextStepNotice';
import { PolicyComparison } from './PolicyComparison';
import { ReconciliationCard } from './ReconciliationCard';
import { SourceChart } from './SourceChart';

const UNCOUNTED_DOCUMENT_CODES = ['valueMissing', 'kindMismatch'];

// The chart under the notice shows the amounts that the full message quotes.
const SHORT_MESSAGES = { incomeDeclined: 'Only the latest year is counted.' };

/** Findings that explain the total, or say that a document is missing from it. */
function listExplanatoryFindings(findings) {
  return findings.filter(
    ({ severity, code }) =>
      severity === 'warning' || UNCOUNTED_DOCUMENT_CODES.includes(code),
  );
}

/** The Income tab's content for a loaded `file`. */
export const IncomeOverview = memo(function IncomeOverview({ file }) {
  const navigation = useNavigation();
  const { applicant, documents } = file;
  const { canUpload } = useEditAccess(applicant);
  const { assessment, depositMatches } = useIncomeAssessment(file);
  const { agreements, commitments, periodGroups } = useMemo(
    () => ({
      agreements: compareSources({ applicant, documents, depositMatches }),
      commitments: listCommitments({ applicant, documents }),
      periodGroups: groupBy(
        listPeriodItems({ assessment, documents, depositMatches }),
        item => item.groupKey,
      ).filter(items => items.length > 1),
    }),
    [applicant, documents, assessment, depositMatches],
  );

  const openDocument = (documentId, flagId) =>
    navigation.navigate('DocumentReview', {
      applicantId: applicant.id,
      documentId,
      flagId,
    });
  const hasSeveralSources = assessment.sources.length > 1;
  const shownFindings = listExplanatoryFindings(assessment.findings);
  const notices = shownFindings.map(finding => (
    <Banner
      key={finding.id}
      tone={finding.severity}
      title={finding.title}
      message={SHORT_MESSAGES[finding.code] ?? finding.message}
      onPress={() => openDocument(finding.documentId, finding.id)}
    />
  ));

  if (assessment.components.length === 0) {
    return (
      <EmptyState
        isCentered
        icon={ChartColumn}
        title="No income yet"
        message="Income appears here once a payslip, tax return or employment letter has been read."
        action={
          canUpload && {
            label: 'Upload documents',
            icon: Plus,
            onPress: () =>
              navigation.navigate('Upload', { applicantId: applicant.id }),
          }
        }
      >
        {notices}
      </EmptyState>
    );
  }

  return (
    <>
      <IncomeHero assessment={assessment} flags={file.flags} />
      <NextStepNotice
        file={file}
        shownFindings={shownFindings}
        onOpenDocument={openDocument}
      />
      <ExcludedIncomeNotices file={file} assessment={assessment} />
      {notices}
      {assessment.sources.map(source => (
        <SourceChart
          key={source.sourceKey}
          source={source}
          isNamed={hasSeveralSources}
        />
      ))}
      {agreements.map(agreement => (
        <ReconciliationCard
          key={agreement.sourceKey}
          agreement={agreement}
          isNamed={hasSeveralSources}
        />
      ))}
      <SectionHeader title="Sources" detail="Included" />
      <InclusionSettings file={file} assessment={assessment} />
      <PolicyComparison
        file={file}
        annualIncomeCents={assessment.annualIncomeCents}
      />
      <DepositTable matches={depositMatches} onOpenDocument={openDocument} />
      {periodGroups.map(items => (
        <Fragment key={items[0].groupKey}>
          <SectionHeader
            title="Period by period"
            detail={
              hasSeveralSources
                ? items[0].title
                : formatCount(items.length, 'period')
            }
          />
          <ComparisonTable comparison={compareItems(items)} />
        </Fragment>
      ))}
      <CommitmentList commitments={commitments} />
    </>
  );
});
