export const KIND_LABELS = {
  payslip: 'Payslip',
  bankStatement: 'Bank statement',
  taxReturn: 'Tax return',
  other: 'Other',
};

/** The subtypes of each kind that has them. */
export const SUBTYPE_LABELS = {
  taxReturn: {
    individualReturn: 'Tax return',
    companyReturn: 'Company tax return',
    trustReturn: 'Trust tax return',
    partnershipReturn: 'Partnership tax return',
    noticeOfAssessment: 'Notice of assessment',
  },
  other: {
    incomeStatement: 'Income statement',
    employmentLetter: 'Employment letter',
    profitAndLoss: 'Profit and loss statement',
    otherEvidence: 'Other evidence',
  },
};

export const PAY_FREQUENCY_LABELS = {
  weekly: 'Weekly',
  fortnightly: 'Fortnightly',
  fourWeekly: 'Four-weekly',
  halfMonthly: 'Half-monthly',
  monthly: 'Monthly',
};

export const FREQUENCY_LABELS = { ...PAY_FREQUENCY_LABELS, annual: 'Yearly' };

export const EMPLOYMENT_BASIS_LABELS = {
  fullTime: 'Full-time',
  partTime: 'Part-time',
  casual: 'Casual',
  contract: 'Contract',
};

export const LINE_TYPE_LABELS = {
  earning: 'Earnings',
  deduction: 'Deduction',
  tax: 'Tax',
  reimbursement: 'Reimbursement',
  payment: 'Payment to account',
  addBack: 'Add-back',
  otherIncome: 'Other income',
};

/** The categories of each line type that has them. */
export const LINE_CATEGORY_LABELS = {
  earning: {
    base: 'Base',
    overtime: 'Overtime',
    allowance: 'Allowance',
    commission: 'Commission',
    bonus: 'Bonus',
    other: 'Other pay',
  },
  deduction: {
    salarySacrifice: 'Salary sacrifice',
    novatedLease: 'Novated lease',
    childSupport: 'Child support',
    garnishee: 'Garnishee',
    other: 'Other deduction',
  },
  tax: { payg: 'PAYG withholding', studyLoan: 'Study loan repayment' },
  addBack: {
    depreciation: 'Depreciation',
    interest: 'Interest',
    other: 'Other add-back',
  },
  otherIncome: { rent: 'Rent', pension: 'Pension', other: 'Other income' },
};
