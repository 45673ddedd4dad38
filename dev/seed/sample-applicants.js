import {
  buildStatement,
  renderBankStatement,
} from '../samples/bank-statement.js';
import {
  ORDINARY_EARNINGS,
  buildPays,
  renderPayslip,
} from '../samples/payslip.js';
import { getDateDaysAgo, getFinancialYear } from '../samples/sample-dates.js';
import { renderTaxReturn } from '../samples/tax-return.js';

const NURSE_BASE = { label: 'Ordinary hours', hours: 76, amountCents: 342_000 };
const NURSE_ALLOWANCE = {
  label: 'Qualification allowance',
  amountCents: 12_000,
};
const PART_TIME_BASE = {
  label: 'Ordinary hours',
  hours: 45,
  amountCents: 234_000,
};
const buildOvertime = hours => ({
  label: 'Overtime',
  hours,
  amountCents: hours * 6_750,
});

/** Invented people. `lastDepositShortfallCents` makes the latest deposit lower than the payslip's net pay. */
export const SAMPLE_APPLICANTS = {
  nurse: {
    form: {
      givenName: 'Priya',
      familyName: 'Raman',
      type: 'payg',
      employerName: 'Wattlebrook Health Pty Ltd',
      abn: '12900417263',
    },
    earningsByPeriod: [
      [NURSE_BASE, buildOvertime(4), NURSE_ALLOWANCE],
      [NURSE_BASE, buildOvertime(6), NURSE_ALLOWANCE],
      [NURSE_BASE, buildOvertime(4), NURSE_ALLOWANCE],
      [
        NURSE_BASE,
        buildOvertime(10),
        NURSE_ALLOWANCE,
        { label: 'Bonus', amountCents: 50_000 },
      ],
    ],
    lastDepositShortfallCents: 50_000,
  },
  soleTrader: {
    form: {
      givenName: 'Tom',
      familyName: 'Okafor',
      type: 'soleTrader',
      employerName: 'Okafor Joinery',
      abn: '44900552018',
    },
    business: { businessName: 'Okafor Joinery', abn: '44 900 552 018' },
    taxYears: [
      {
        incomeCents: 21_460_000,
        netCents: 10_420_000,
        depreciationCents: 830_000,
      },
      {
        incomeCents: 18_230_000,
        netCents: 7_890_000,
        depreciationCents: 750_000,
      },
    ],
  },
  mixedIncome: {
    form: {
      givenName: 'Mei-Lin',
      familyName: 'Carver',
      type: 'selfEmployed',
      employerName: 'Larkspur Design Pty Ltd',
      abn: '19900731904',
    },
    earningsByPeriod: [[PART_TIME_BASE], [PART_TIME_BASE]],
    business: { businessName: 'Carver Studio', abn: '66 900 286 145' },
    taxYears: [
      {
        incomeCents: 5_180_000,
        netCents: 3_120_000,
        depreciationCents: 240_000,
      },
      {
        incomeCents: 5_640_000,
        netCents: 3_460_000,
        depreciationCents: 210_000,
      },
    ],
  },
  salaried: {
    form: {
      givenName: 'Lachlan',
      familyName: 'Brandt',
      type: 'payg',
      employerName: 'Ironbark Logistics Pty Ltd',
      abn: '24900648372',
    },
    earningsByPeriod: [[ORDINARY_EARNINGS], [ORDINARY_EARNINGS]],
  },
  newClient: {
    form: {
      givenName: 'Sofia',
      familyName: 'Haddad',
      type: 'payg',
      employerName: 'Tidewater Foods Pty Ltd',
      abn: '32900193857',
    },
    earningsByPeriod: [[ORDINARY_EARNINGS], [ORDINARY_EARNINGS]],
    lastDepositShortfallCents: 30_000,
  },
};

function renderEmploymentFiles(
  { form, earningsByPeriod, lastDepositShortfallCents = 0 },
  employeeName,
) {
  if (!earningsByPeriod) {
    return [];
  }
  const pays = buildPays({
    earningsByPeriod,
    employeeName,
    employerName: form.employerName,
    employerAbn: form.abn,
  });
  const depositedPays = pays.with(-1, {
    ...pays.at(-1),
    netCents: pays.at(-1).netCents - lastDepositShortfallCents,
  });
  return [
    renderBankStatement(buildStatement(pays, depositedPays)),
    ...pays.map(renderPayslip),
  ];
}

function renderBusinessFiles({ business, taxYears = [] }, taxpayerName) {
  const firstYear = getFinancialYear(getDateDaysAgo(0)) - taxYears.length;
  return taxYears.map((figures, index) =>
    renderTaxReturn({
      ...business,
      ...figures,
      taxpayerName,
      financialYear: firstYear + index,
    }),
  );
}

/** Renders the documents of one of SAMPLE_APPLICANTS, dated relative to today. */
export function renderSampleFiles(sample) {
  const fullName = `${sample.form.givenName} ${sample.form.familyName}`;
  return Promise.all([
    ...renderEmploymentFiles(sample, fullName),
    ...renderBusinessFiles(sample, fullName),
  ]);
}
