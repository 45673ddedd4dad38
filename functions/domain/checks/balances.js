import { sortBy } from '../collections.js';
import { formatDate } from '../dates.js';
import { getCents, getTransactions } from '../documents/index.js';
import { createEvidence, createFinding } from '../findings.js';
import { formatCents } from '../money.js';
import { formatCount } from '../text.js';
import {
  AWAITING_CONFIRMATION,
  NO_STATEMENT_REASON,
  PASSED,
  hasUncertainReading,
  skipSubject,
  summariseCheck,
} from './check-result.js';
import { hasReadTransactions, isPartlyRead } from './statements.js';

function isUserAdded(transaction) {
  return transaction.corrected && transaction.original === null;
}

function createBalanceRow(statement, fieldName) {
  return {
    ...statement.fields[fieldName],
    amountCents: 0,
    balanceCents: getCents(statement, fieldName),
  };
}

/** One `{ previous, rows, expectedCents }` for each run of rows between two printed balances. */
function listBalanceSteps(statement, transactions) {
  // The position of a user-added row within its day is unknown, so that day's balances are not compared.
  const reorderedDates = new Set(
    transactions.filter(isUserAdded).map(transaction => transaction.date),
  );
  const allRows = [
    createBalanceRow(statement, 'openingBalance'),
    ...transactions,
    createBalanceRow(statement, 'closingBalance'),
  ];

  const steps = [];
  let step = null;
  for (const row of allRows) {
    if (step) {
      step.rows.push(row);
      step.expectedCents += row.amountCents;
    }
    if (row.balanceCents === null || reorderedDates.has(row.date)) continue;
    if (step) steps.push(step);
    step = { previous: row, rows: [], expectedCents: row.balanceCents };
  }
  return steps;
}

function isBroken({ rows, expectedCents }) {
  return rows.at(-1).balanceCents !== expectedCents;
}

function createBalanceFinding(statement, brokenSteps) {
  const [{ previous, rows, expectedCents }] = brokenSteps;
  const row = rows.at(-1);
  const subject = row.date
    ? `The balance on ${formatDate(row.date)}`
    : 'The closing balance';
  const others =
    brokenSteps.length > 1
      ? ` The same is true of ${formatCount(brokenSteps.length - 1, 'later balance')}.`
      : '';
  return createFinding({
    code: 'balanceMismatch',
    severity: 'risk',
    title: 'Statement balance doesn’t follow',
    message: `${subject} is ${formatCents(row.balanceCents)}, which differs from the ${formatCents(expectedCents)} that the transactions give.${others} A missing page or a transaction that was not read is the usual cause.`,
    document: statement,
    fieldNames: row.date ? [] : ['closingBalance'],
    values: [brokenSteps.length, expectedCents, row.balanceCents],
    evidence: [
      createEvidence(statement, {
        label: 'Expected balance',
        detail: 'Previous balance plus transactions',
        valueCents: expectedCents,
        location: previous,
      }),
      createEvidence(statement, {
        label: 'Printed balance',
        valueCents: row.balanceCents,
        location: row,
      }),
    ],
    differenceCents: row.balanceCents - expectedCents,
  });
}

function compareBalances(statement) {
  if (!hasReadTransactions(statement))
    return skipSubject('No transactions were read');

  // Some banks print the newest transaction first.
  const transactions = getTransactions(statement);
  const [steps] = sortBy(
    [transactions, [...transactions].reverse()].map(rows =>
      listBalanceSteps(statement, rows),
    ),
    candidateSteps => candidateSteps.filter(isBroken).length,
  );
  if (steps.length === 0) return skipSubject('No balances are printed');
  if (!steps.some(isBroken)) return PASSED;
  if (isPartlyRead(statement)) return AWAITING_CONFIRMATION;

  const brokenSteps = steps.filter(
    step =>
      isBroken(step) &&
      !hasUncertainReading(statement, [step.previous, ...step.rows]),
  );
  return brokenSteps.length > 0
    ? createBalanceFinding(statement, brokenSteps)
    : AWAITING_CONFIRMATION;
}

/** An inserted, removed or altered transaction breaks the balances that follow it. */
export function checkBalances({ statements }) {
  return summariseCheck({
    code: 'balanceMismatch',
    title: 'Statement balances follow from transactions',
    subjectNoun: 'statement',
    noSubjectReason: NO_STATEMENT_REASON,
    outcomes: statements.map(compareBalances),
  });
}
