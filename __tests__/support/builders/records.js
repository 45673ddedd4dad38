import {
  LINE_CATEGORY_LABELS,
  LINE_TYPE_LABELS,
  getDocumentPeriod,
  getFieldDefinition,
} from '../../../functions/domain/documents/index.js';
import { formatAmountText } from '../../../functions/domain/money.js';

export const ASSESSED_ON = '2026-12-10';
export const APPLICANT_NAME = 'Priya Raman';
export const EMPLOYER_NAME = 'Wattlebrook Health Pty Ltd';
export const SOLE_TRADER = { type: 'soleTrader', employerName: null };
export const OCR_PAGES = [
  { pageNumber: 1, width: 595, height: 842, rotation: 0, textSource: 'ocr' },
];

const CREATED_AT = '2026-12-08T00:00:00.000Z';
const BOUNDING_BOX = { x: 0.7, y: 0.4, width: 0.15, height: 0.02 };

let sequenceNumber = 0;

function createId(prefix) {
  sequenceNumber += 1;
  return `${prefix}-${String(sequenceNumber).padStart(6, '0')}`;
}

export function buildApplicant(overrides = {}) {
  return {
    id: 'applicant-1',
    teamId: 'team-1',
    ownerId: 'user-1',
    givenName: 'Priya',
    familyName: 'Raman',
    type: 'payg',
    employerName: EMPLOYER_NAME,
    abn: null,
    consentGiven: true,
    consentDate: '2026-11-24',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** `value` is cents for a money field, otherwise the canonical value. */
export function buildField(name, value, overrides = {}) {
  const isMoney = getFieldDefinition(name).valueType === 'money';
  return {
    name,
    valueText: isMoney ? formatAmountText(value) : String(value),
    valueCents: isMoney ? value : null,
    confidence: 0.99,
    corrected: false,
    originalValue: null,
    pageNumber: 1,
    boundingBox: BOUNDING_BOX,
    ...overrides,
  };
}

function buildRow(prefix) {
  return {
    id: createId(prefix),
    confidence: 0.99,
    pageNumber: 1,
    boundingBox: BOUNDING_BOX,
    corrected: false,
    original: null,
    removed: false,
  };
}

export function buildLine({ type = 'earning', category = null, ...overrides }) {
  return {
    ...buildRow('line'),
    type,
    category,
    label: LINE_CATEGORY_LABELS[type]?.[category] ?? LINE_TYPE_LABELS[type],
    amountCents: 0,
    ytdCents: null,
    hours: null,
    rateCents: null,
    frequency: null,
    ...overrides,
  };
}

export function buildTransaction(overrides = {}) {
  return {
    ...buildRow('transaction'),
    date: '2026-12-02',
    description: 'Salary Wattlebrook Health',
    amountCents: 210_000,
    balanceCents: null,
    ...overrides,
  };
}

export function buildDocument({
  fields = {},
  confidences = {},
  ...overrides
} = {}) {
  const id = overrides.id ?? createId('document');
  const status = overrides.status ?? 'verified';
  const extractedFields = Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== null)
      .map(([name, value]) => [
        name,
        buildField(name, value, { confidence: confidences[name] ?? 0.99 }),
      ]),
  );
  return {
    id,
    applicantId: 'applicant-1',
    kind: 'other',
    subtype: null,
    fileKey: `file-${id}`,
    fileName: `${id}.pdf`,
    mimeType: 'application/pdf',
    sizeBytes: 48_000,
    sha256: createId('').slice(1).padStart(64, 'a'),
    pageCount: 1,
    firstPage: 1,
    lastPage: 1,
    status,
    failureReason: null,
    failureHint: null,
    progress: null,
    analysisDeadlineAt: null,
    detectedKind: null,
    ...getDocumentPeriod({ fields: extractedFields }),
    uploadedBy: 'user-1',
    uploadedAt: CREATED_AT,
    verifiedAt: status === 'verified' ? CREATED_AT : null,
    revision: 1,
    pages: [
      {
        pageNumber: 1,
        width: 595,
        height: 842,
        rotation: 0,
        textSource: 'text',
      },
    ],
    fields: extractedFields,
    lines: [],
    editSignals: [],
    ...overrides,
  };
}
