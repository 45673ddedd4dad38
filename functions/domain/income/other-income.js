import {
  describeDocument,
  getDocumentPeriod,
  getLines,
} from '../documents/index.js';
import { annualiseAmount } from './annualise.js';

/** One source per rent, pension or other income line that the user entered against `document`. */
export function assessOtherIncome(document) {
  return getLines(document, 'otherIncome')
    .filter(line => line.frequency)
    .map(line => ({
      source: {
        type: 'other',
        sourceKeys: [`other-${document.id}-${line.id}`],
        name: line.label,
        summary: `${describeDocument(document).name} · entered by the preparer`,
      },
      drafts: [
        {
          key: line.category === 'other' ? 'otherIncome' : line.category,
          calculation: annualiseAmount(line.amountCents, line.frequency),
          periodEnd: getDocumentPeriod(document).periodEnd,
          documentIds: [document.id],
        },
      ],
      findings: [],
    }));
}
