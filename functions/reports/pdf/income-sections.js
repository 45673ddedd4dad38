import { groupBy, sortBy } from '../../domain/collections.js';
import { formatDollars } from '../../domain/money.js';
import {
  POLICY_CATEGORY_LABELS,
  describePolicyMethods,
} from '../../domain/policies/index.js';
import {
  createHeading,
  createStack,
  createTable,
  createText,
} from './layout.js';

function createFootnote(text) {
  return { ...createText(text, 'caption'), marginTop: 5 };
}

function createComponentRow(component) {
  const [firstStep, ...laterSteps] = component.calculationSteps;
  return [
    createText(component.label, 'strong'),
    createStack([
      createText(firstStep),
      ...laterSteps.map(step => createText(step, 'secondary')),
    ]),
    component.references,
    formatDollars(component.annualCents),
    `${component.includePct}%`,
    formatDollars(component.includedCents),
  ];
}

export function createIncomeSummary(
  { assessment, components, annualIncomeCents },
  sectionNumber,
) {
  const { sources, totals } = assessment;
  const rows = sources.flatMap(source => [
    ...(sources.length > 1
      ? [[createText(`${source.name} · ${source.summary}`, 'columnHeading')]]
      : []),
    ...components
      .filter(component => component.sourceKey === source.sourceKey)
      .map(createComponentRow),
  ]);
  const totalRow = [
    'Total',
    '',
    '',
    formatDollars(totals.annualisedCents),
    '',
    formatDollars(annualIncomeCents),
  ];

  return createTable({
    heading: createHeading(sectionNumber, 'Income summary'),
    columns: [
      { title: 'Component', width: 62 },
      { title: 'Working' },
      { title: 'Evidence', width: 42 },
      { title: 'Annualised', width: 56, alignment: 'right' },
      { title: 'Included', width: 36, alignment: 'right' },
      { title: 'Assessed', width: 56, alignment: 'right' },
    ],
    rows: [
      ...(rows.length > 0
        ? rows
        : [['The verified documents show no income that can be counted.']]),
      totalRow.map(text => createText(text, 'strong')),
    ],
    hasTotalRow: true,
  });
}

export function createCommitments({ commitments }, sectionNumber) {
  return createStack([
    createTable({
      heading: createHeading(sectionNumber, 'Commitments on payslips'),
      columns: [
        { title: 'Commitment', width: 110 },
        { title: 'Source' },
        { title: 'Working', width: 110 },
        { title: 'Evidence', width: 42 },
        { title: 'A year', width: 56, alignment: 'right' },
      ],
      rows: commitments.map(
        ({ label, sourceName, summary, references, annualCents }) => [
          createText(label, 'strong'),
          sourceName,
          summary,
          references,
          formatDollars(annualCents),
        ],
      ),
    }),
    createFootnote('Commitments are not deducted from the assessed income.'),
  ]);
}

function listPercentageRows({ defaultPcts }) {
  const categories = sortBy(
    Object.keys(POLICY_CATEGORY_LABELS),
    category => -defaultPcts[category],
  );
  return groupBy(categories, category => defaultPcts[category]).map(group => [
    `Default of ${defaultPcts[group[0]]}%`,
    group.map(category => POLICY_CATEGORY_LABELS[category]).join(', '),
  ]);
}

export function createPolicySettings({ policy }, sectionNumber) {
  return createStack([
    createTable({
      heading: createHeading(sectionNumber, 'Policy'),
      columns: [{ title: 'Setting', width: 110 }, { title: policy.name }],
      rows: [
        ...describePolicyMethods(policy).map(({ label, value }) => [
          label,
          value,
        ]),
        ...listPercentageRows(policy),
      ],
      rowPadding: 3,
    }),
    createFootnote(
      'These were the policy’s settings when this report was generated. A percentage set by the preparer takes precedence.',
    ),
  ]);
}
