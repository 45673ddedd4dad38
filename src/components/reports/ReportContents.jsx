import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState } from 'react';
import { isOpen } from '../../../functions/domain/checks';
import { listUnique } from '../../../functions/domain/collections';
import { isVerified } from '../../../functions/domain/documents';
import { formatDollars } from '../../../functions/domain/money';
import { formatCount } from '../../../functions/domain/text';
import { useEditAccess } from '../../hooks/use-edit-access';
import { CommitmentList } from '../income/CommitmentList';
import { ExcludedIncomeNotices } from '../income/ExcludedIncomeNotices';
import { InclusionSettings } from '../income/InclusionSettings';
import { FlagDecisionSheet } from '../review/FlagDecisionSheet';
import { TeamNameNotice } from '../team/TeamNameNotice';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { HeroCard } from '../ui/HeroCard';
import { ListCard } from '../ui/ListCard';
import { SectionHeader } from '../ui/SectionHeader';
import { StatusChip } from '../ui/StatusChip';
import { AuditEntry } from './AuditEntry';
import { CheckSummary } from './CheckSummary';
import { NoteRow } from './NoteRow';

const RECENT_EVENT_COUNT = 5;

/** An unverified loss year or lower payslip would otherwise raise the reported income unnoticed. */
function describeExcludedDocuments(model) {
  const lines = model.excludedDocuments.map(document => document.name);
  if (model.provisionalIncomeCents !== model.annualIncomeCents) {
    lines.push(
      `With every document, the income is ${formatDollars(model.provisionalIncomeCents)}.`,
    );
  }
  return lines.join('\n');
}

/** The sections of a report `model`, which is the one that the server renders to PDF. */
export function ReportContents({ model, file, auditEvents }) {
  const navigation = useNavigation();
  const access = useEditAccess(file.applicant);
  const [selectedNoteId, setSelectedNoteId] = useState(null);
  const applicantId = file.applicant.id;
  const verifiedFile = useMemo(
    () => ({ ...file, documents: file.documents.filter(isVerified) }),
    [file],
  );
  const { documentCount, payPeriodCount, correctionCount } = model.counts;
  const { openRisks, excludedDocuments, notes } = model;
  const recentEvents = auditEvents.slice(-RECENT_EVENT_COUNT).reverse();
  const taxYearCount = listUnique(
    model.assessment.sources.flatMap(source =>
      source.years.map(year => year.financialYear),
    ),
  ).length;
  const createStat = (count, noun) => ({
    value: String(count),
    label: count === 1 ? noun : `${noun}s`,
  });
  const openDocument = (documentId, flagId) =>
    navigation.navigate('DocumentReview', { applicantId, documentId, flagId });
  // A report-only flag is not among its document's flags, so it is decided here.
  const openNote = note =>
    note.isReportOnly
      ? setSelectedNoteId(note.id)
      : openDocument(note.documentId, note.id);
  const selectedNote = notes.find(note => note.id === selectedNoteId);

  return (
    <>
      <HeroCard
        label="Annual assessed income"
        value={formatDollars(model.annualIncomeCents)}
        badge={{ icon: Pencil, label: 'Draft' }}
        stats={[
          createStat(documentCount, 'Document'),
          taxYearCount > payPeriodCount
            ? createStat(taxYearCount, 'Tax year')
            : createStat(payPeriodCount, 'Pay period'),
          createStat(correctionCount, 'Correction'),
        ]}
      />
      {openRisks.length > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(openRisks.length, 'open risk')} will be listed`}
          message={listUnique(openRisks.map(risk => risk.title)).join('\n')}
          onPress={() => openNote(openRisks[0])}
        />
      )}
      {excludedDocuments.length > 0 && (
        <Banner
          tone="warning"
          icon={Eye}
          title={`${formatCount(excludedDocuments.length, 'unverified document')} left out`}
          message={describeExcludedDocuments(model)}
          onPress={() => openDocument(excludedDocuments[0].documentId)}
        />
      )}
      <ExcludedIncomeNotices
        file={verifiedFile}
        assessment={model.assessment}
      />
      <TeamNameNotice />

      <SectionHeader
        title="Inclusion settings"
        detail={`${model.policy.name} policy`}
      />
      <InclusionSettings file={verifiedFile} assessment={model.assessment} />
      <CommitmentList commitments={model.commitments} />
      <CheckSummary checks={model.checks} checkCounts={model.checkCounts} />

      <SectionHeader
        title="Verification notes"
        detail={notes.length > 0 ? String(notes.length) : undefined}
      />
      <ListCard>
        {notes.length === 0 && (
          <NoteRow
            title="No notes"
            text="No flags were raised on the verified documents."
          />
        )}
        {notes.map(note => (
          <NoteRow
            key={note.id}
            title={note.title}
            text={isOpen(note) ? note.message : note.note}
            onPress={isOpen(note) ? () => openNote(note) : undefined}
            chip={
              isOpen(note) ? (
                <StatusChip status={note.severity} label="Open" />
              ) : (
                <StatusChip status={note.state} />
              )
            }
          />
        ))}
      </ListCard>

      <SectionHeader
        title="Audit trail"
        actionLabel="See all"
        onAction={() => navigation.navigate('AuditTrail', { applicantId })}
      />
      <Card>
        {recentEvents.map((event, index) => (
          <AuditEntry
            key={event.id}
            event={event}
            isLast={index === recentEvents.length - 1}
          />
        ))}
      </Card>
      <Banner tone="neutral" message={model.disclaimer} />
      {selectedNote && (
        <FlagDecisionSheet
          flag={selectedNote}
          initialState="resolved"
          file={file}
          access={access}
          onClose={() => setSelectedNoteId(null)}
        />
      )}
    </>
  );
}
