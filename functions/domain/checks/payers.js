// Works out who paid a credit from its description.
import { getFullName } from '../applicants/index.js';
import { getText } from '../documents/index.js';
import {
  isSamePerson,
  isTitle,
  listOrganisationKeys,
  listWords,
} from '../names.js';

// Banks truncate the payer's name, so only its start is compared.
const EMPLOYER_PREFIX_LENGTH = 8;
const MAX_NAME_WORD_COUNT = 6;

// These patterns match the lower-case words of a description joined by spaces.
const CASH_DEPOSIT_PATTERN =
  /\b((cash|atm) ?dep(osit)?|dep(osit)? (of )?cash$)\b/;
const CASH_PAYER_PATTERN =
  /\b(cash|atm|branch|counter|teller|bank (at )?post)\b/;
const TRANSFER_PATTERN = /\b(transfer|tfr|trf|tfer|xfer|from|redraw)\b/;
// Payroll arrives by direct entry, while a person pays through one of these channels.
const PERSONAL_PAYMENT_PATTERN =
  /\b(osko|npp|payid|internet|online|mobile|netbank|app)\b/;
const INTERNAL_TRANSFER_PATTERN =
  /\b(internal (transfer|tfr)|(own|linked) acc(oun)?t?)\b/;
// Banks name the sender of another person's payment, and only number the customer's own account.
const NUMBERED_TRANSFER_PATTERN =
  /\b(transfer|tfr|trf|tfer|xfer)\b.* from( \d+)+( (salary|wages?|pay))?$/;
const OWN_ACCOUNT_PATTERN =
  /\b(savings?|\w*saver|everyday|spending|offset|redraw|own|self|linked|internal|accounts?|acct?|a c|x{2,}\d+)\b/;
const BANKING_WORD_PATTERN =
  /^(.*\d.*|transfer|tfr|trf|tfer|xfer|funds|fast|osko|npp|payid|payment|deposit|direct|credit|receipt|received|internet|online|mobile|banking|inward)$/;
export const SALARY_PATTERN = /\b(salary|wages?|payroll|pay)\b/;

/** "Pay Anyone" is the banks' name for a transfer, not a word for salary. */
function listDescriptionWords(description) {
  return listWords(
    description.replace(/pay anyone/i, 'transfer').replace(/&/g, ' and '),
  );
}

function indexOfEmployer(words, employerKeys) {
  return words.findIndex((word, index) => {
    const text = words
      .slice(index)
      .filter(laterWord => laterWord !== 'and')
      .join('')
      .replace(/ptyltd/, '');
    return employerKeys.some(key =>
      text.startsWith(key.slice(0, EMPLOYER_PREFIX_LENGTH)),
    );
  });
}

/**
 * The words that can name the payer: those after any "from" and before the
 * employer or a word such as "salary". Later words are the reference, where
 * payroll puts the employee's name and a sender can type anything.
 */
function listPayerWords(words, employerKeys) {
  const afterFrom = words.slice(words.indexOf('from') + 1);
  const endIndexes = [
    indexOfEmployer(afterFrom, employerKeys),
    afterFrom.findIndex(word => SALARY_PATTERN.test(word)),
  ];
  return afterFrom.slice(
    0,
    Math.min(afterFrom.length, ...endIndexes.filter(index => index >= 0)),
  );
}

export function listEmployerNameKeys(employers) {
  const names = new Set(
    employers.flatMap(employer =>
      employer.documents.map(document => getText(document, 'employerName')),
    ),
  );
  return [...names].flatMap(listOrganisationKeys);
}

export function hasEmployerName(description, employerKeys) {
  return indexOfEmployer(listWords(description), employerKeys) >= 0;
}

/** A payroll bureau's credit can name the applicant too, but only after its own name. */
function startsWithName(payerWords, applicant) {
  const nameWords = payerWords
    .filter(word => !BANKING_WORD_PATTERN.test(word) && !isTitle(word))
    .slice(0, MAX_NAME_WORD_COUNT);
  const hasName = (start, end) =>
    isSamePerson(nameWords.slice(start, end).join(' '), applicant);
  const isNameStart = start =>
    nameWords.some(
      (word, index) =>
        hasName(start, index + 1) && !hasName(start + 1, index + 1),
    );
  const jointHolderIndex = nameWords.indexOf('and') + 1;
  return (
    isNameStart(0) || (jointHolderIndex > 0 && isNameStart(jointHolderIndex))
  );
}

/** True when the employer is named after the applicant, and `words` do not go on to the rest of its name. */
function isOnlyApplicantNamed(words, employerKey, applicant) {
  const nameKey = listWords(getFullName(applicant)).join('');
  const text = words.filter(word => word !== 'and').join('');
  return (
    employerKey.startsWith(nameKey) &&
    !text.includes(employerKey.slice(0, nameKey.length + 1))
  );
}

/** Some banks print a direct entry's reference, which is the employee's name, before the employer that paid it. */
function isEmployerDirectEntry(words, employerKeys) {
  const text = words.join(' ');
  return (
    indexOfEmployer(words, employerKeys) >= 0 &&
    !TRANSFER_PATTERN.test(text) &&
    !PERSONAL_PAYMENT_PATTERN.test(text)
  );
}

/** True for a cash deposit or a transfer from the applicant's own account: anyone can make those for any amount. */
export function isSelfFunded(description, applicant, allEmployerKeys) {
  const words = listDescriptionWords(description);
  const employerKeys = allEmployerKeys.filter(
    key => !isOnlyApplicantNamed(words, key, applicant),
  );
  const payerWords = listPayerWords(words, employerKeys);
  const text = words.join(' ');
  const payerText = payerWords.join(' ');
  return (
    CASH_DEPOSIT_PATTERN.test(text) ||
    CASH_PAYER_PATTERN.test(payerText) ||
    (TRANSFER_PATTERN.test(text) && OWN_ACCOUNT_PATTERN.test(payerText)) ||
    INTERNAL_TRANSFER_PATTERN.test(text) ||
    NUMBERED_TRANSFER_PATTERN.test(text) ||
    (startsWithName(payerWords, applicant) &&
      !isEmployerDirectEntry(words, employerKeys))
  );
}
