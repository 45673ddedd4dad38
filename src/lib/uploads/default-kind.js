// Earlier patterns win: an "income statement" is not a bank statement.
const KIND_PATTERNS = [
  [
    'other',
    /\b(income statement|payment summary|letter|contract|profit|p l|pnl|rent(al)?|lease|pension|centrelink)\b/,
  ],
  [
    'payslip',
    /\b(pay ?(slip|advice|stub|statement|run)s?|payroll|salary slip)\b/,
  ],
  ['taxReturn', /\b(tax|taxreturn|itr|ctr|noa|ato|assessment)\b/],
  [
    'bankStatement',
    /statement|\b(stmt|bank|savings|everyday|transactions?|account|anz|cba|commbank|nab|westpac)\b/,
  ],
  ['payslip', /\b(pay|salary|wages?)\b/],
];

/** Guesses a document's kind from its file name, and otherwise from what the applicant's type usually brings. */
export function getDefaultKind(fileName, applicantType) {
  const words = fileName
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ');
  const [kind] = KIND_PATTERNS.find(([, pattern]) => pattern.test(words)) ?? [];
  return kind ?? (applicantType === 'payg' ? 'payslip' : 'taxReturn');
}
