const BUSINESS_LINE_TYPES = ['addBack', 'otherIncome'];

const LINE_TYPES_BY_KIND = {
  payslip: ['earning', 'tax', 'deduction', 'reimbursement', 'payment'],
  bankStatement: ['otherIncome'],
  taxReturn: BUSINESS_LINE_TYPES,
  other: ['otherIncome'],
};

const LINE_TYPES_BY_SUBTYPE = {
  noticeOfAssessment: [],
  incomeStatement: ['earning', 'otherIncome'],
  profitAndLoss: BUSINESS_LINE_TYPES,
};

/** The line types that a document of this kind and subtype can hold. */
export function listLineTypes({ kind, subtype }) {
  return LINE_TYPES_BY_SUBTYPE[subtype] ?? LINE_TYPES_BY_KIND[kind];
}
