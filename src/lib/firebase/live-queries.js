// Each function describes one live query for `useLiveQuery`:
//   queryKey     where its result is cached
//   getSource    the Firestore document or query to listen to
//   transform    optional; shapes the records before they are cached
//   onData       optional; removes cached data that the new result makes obsolete
//   onDenied     optional; removes cached data that depends on the refused result
import { collection, doc, query, where } from 'firebase/firestore';
import { sortBy } from '../../../functions/domain/collections';
import { isInvitationPending } from '../../../functions/domain/teams/seats';
import {
  evictApplicant,
  evictTeamData,
  evictUnlistedApplicants,
} from '../cache/eviction';
import { queryKeys } from '../cache/query-keys';

function sortAscending(records, fieldName) {
  return sortBy(records, record => record[fieldName]);
}

function sortDescending(records, fieldName) {
  return sortAscending(records, fieldName).reverse();
}

function selectRecords(firestore, collectionName, valuesByField) {
  return query(
    collection(firestore, collectionName),
    ...Object.entries(valuesByField).map(([fieldName, value]) =>
      where(fieldName, '==', value),
    ),
  );
}

export function describeUserQuery(userId) {
  return {
    queryKey: queryKeys.user,
    getSource: firestore => doc(firestore, 'users', userId),
    onData(user, cache) {
      const previousUser = cache.queryClient.getQueryData(queryKeys.user);
      if (previousUser && previousUser.teamId !== user.teamId) {
        evictTeamData(cache, previousUser.teamId);
      }
    },
  };
}

export function describeTeamQuery(teamId) {
  return {
    queryKey: queryKeys.team(teamId, 'record'),
    getSource: firestore => doc(firestore, 'teams', teamId),
    onData: (team, { queryClient }) =>
      queryClient.invalidateQueries({
        queryKey: queryKeys.team(teamId, 'plan'),
      }),
  };
}

export function describeMembersQuery(teamId) {
  return {
    queryKey: queryKeys.team(teamId, 'members'),
    getSource: firestore => selectRecords(firestore, 'users', { teamId }),
    transform: members =>
      sortAscending(sortAscending(members, 'displayName'), 'role'),
  };
}

export function describeTeamInvitationsQuery(teamId) {
  return {
    queryKey: queryKeys.team(teamId, 'invitations'),
    getSource: firestore => selectRecords(firestore, 'invitations', { teamId }),
    transform: invitations => sortAscending(invitations, 'email'),
  };
}

export function describeReceivedInvitationsQuery(email) {
  return {
    queryKey: queryKeys.receivedInvitations,
    getSource: firestore => selectRecords(firestore, 'invitations', { email }),
    transform: invitations =>
      sortDescending(invitations, 'sentAt').filter(invitation =>
        isInvitationPending(invitation),
      ),
  };
}

export function describePoliciesQuery(teamId) {
  return {
    queryKey: queryKeys.team(teamId, 'policies'),
    getSource: firestore => collection(firestore, 'teams', teamId, 'policies'),
    transform: policies => sortAscending(policies, 'name'),
  };
}

export function describeApplicantsQuery({ id, teamId, role }) {
  const filter = role === 'admin' ? { teamId } : { teamId, ownerId: id };
  return {
    queryKey: queryKeys.team(teamId, 'applicants'),
    getSource: firestore => selectRecords(firestore, 'applicants', filter),
    transform: applicants => sortDescending(applicants, 'updatedAt'),
    onData: (applicants, cache) => evictUnlistedApplicants(cache, applicants),
    onDenied: cache => evictUnlistedApplicants(cache, []),
  };
}

export function describeApplicantQuery(applicantId) {
  return {
    queryKey: queryKeys.applicant(applicantId, 'record'),
    getSource: firestore => doc(firestore, 'applicants', applicantId),
    onDenied: cache => evictApplicant(cache, applicantId),
  };
}

function describeSubcollectionQuery(applicantId, collectionName) {
  return {
    queryKey: queryKeys.applicant(applicantId, collectionName),
    getSource: firestore =>
      collection(firestore, 'applicants', applicantId, collectionName),
  };
}

/** Leaves out page geometry, lines and extraction detail, which a list does not show, to keep the stored cache small. */
function toDocumentRow({
  fields,
  pages,
  lines,
  editSignals,
  taxFileNumberBoxes,
  ...row
}) {
  const fieldEntries = Object.entries(fields).map(
    ([name, { valueText, valueCents }]) => [name, { valueText, valueCents }],
  );
  return { ...row, fields: Object.fromEntries(fieldEntries) };
}

export function describeDocumentRowsQuery(applicantId) {
  return {
    ...describeSubcollectionQuery(applicantId, 'documents'),
    queryKey: queryKeys.applicant(applicantId, 'documentRows'),
    transform: documents =>
      sortDescending(documents, 'uploadedAt').map(toDocumentRow),
  };
}

export function describeReportsQuery(applicantId) {
  return {
    ...describeSubcollectionQuery(applicantId, 'reports'),
    transform: reports => sortDescending(reports, 'version'),
  };
}

export function describeAuditEventsQuery(applicantId) {
  return {
    ...describeSubcollectionQuery(applicantId, 'auditEvents'),
    transform: events => sortAscending(events, 'at'),
  };
}

export function describeDocumentsQuery(applicantId) {
  return describeSubcollectionQuery(applicantId, 'documents');
}

export function describeTransactionPagesQuery(applicantId) {
  return describeSubcollectionQuery(applicantId, 'transactionPages');
}

export function describeIncomeComponentsQuery(applicantId) {
  return describeSubcollectionQuery(applicantId, 'incomeComponents');
}

export function describeFlagsQuery(applicantId) {
  return describeSubcollectionQuery(applicantId, 'flags');
}
