import { buildTextField, CONFIDENCE, sliceSpan } from '../../layout/index.js';
import { cleanName, findAbns, scoreBusinessName } from '../../text/index.js';
import { findBest } from '../amounts.js';
import { findOwnCell, listCellsAbove } from './pairs.js';
import { computeWeightedScore } from './weighted-score.js';
import { classifyLabel } from '../labels.js';

const WEIGHTS = {
  isLabelled: 2,
  isValid: 1,
  hasOwner: 1,
  isOwnerEmployer: 1,
  isInLetterhead: 0.5,
};
const LETTERHEAD_ROW_COUNT = 6;
const MAX_ROWS_ABOVE = 3;
const MIN_OWNER_WORDING = 0.7;
const OTHER_PARTY =
  /\bfund|\busi\b|\bhost\b|\bclient\b|bureau\b(?! of)|(?:prepared|processed|powered|generated|produced|administered|services|provided) (?:by|with|using)/i;

const NOT_A_FUND =
  /retirement (?:village|living|home)|^super (?!fund|paid|to|goes|contrib|guarantee)[a-z ]+ (?:pty|ltd|limited)/i;

/** Reports whether `text` introduces a super fund, a host or a payroll provider. */
export function isOtherPartyText(text) {
  const subject = text.split(/on behalf of/i).at(-1);
  const isFund =
    classifyLabel(subject).role === 'super' && !NOT_A_FUND.test(subject);
  return isFund || OTHER_PARTY.test(subject);
}

/**
 * Finds the employer's ABN among those of super funds, hosts and payroll providers.
 * @returns {{ abn: string, isValid: boolean, span: Span, cell: Span, isAmbiguous: boolean }|null}
 */
export function findEmployerAbn(pages) {
  const abns = pages
    .flatMap(page => page.rows.flatMap(row => listRowAbns(page, row)))
    .map(candidate => ({ ...candidate, ownerText: findOwnerText(candidate) }));
  const candidates = abns
    .filter(({ ownerText }) => !isOtherPartyText(ownerText))
    .map(candidate => ({ ...candidate, score: scoreAbn(candidate) }));
  const best = findBest(candidates, candidate => candidate.score);
  if (!best) {
    const footerAbn = abns.find(isAloneUnderTable);
    return footerAbn ? { ...footerAbn, isAmbiguous: true } : null;
  }
  return {
    ...best,
    isAmbiguous: candidates.some(
      other => other.abn !== best.abn && other.score === best.score,
    ),
  };
}

/** Builds the field for the result of `findEmployerAbn`. */
export function buildAbnField({ abn, isValid, isAmbiguous, span }) {
  // A failed checksum in a text layer is the document's own fault, which the checks report.
  const invalidConfidence = span.isOcr
    ? CONFIDENCE.doubtful
    : CONFIDENCE.printed;
  const confidence = isValid ? CONFIDENCE.verified : invalidConfidence;
  return buildTextField(
    'employerAbn',
    abn,
    isAmbiguous ? Math.min(confidence, CONFIDENCE.uncertain) : confidence,
    span,
  );
}

// An ABN on its own row under a table is the page's footer, or that of the fund in the last row.
function isAloneUnderTable({ cell: { page, rowIndex } }) {
  return (
    cleanName(page.rows[rowIndex].text) === '' &&
    /\d\.\d\d$/.test(page.rows[rowIndex - 1]?.text)
  );
}

function listRowAbns(page, row) {
  return findAbns(row.text)
    .map(match => {
      const span = sliceSpan(row, match.start, match.end);
      return {
        ...match,
        span,
        cell: findOwnCell({ ...span, page, rowIndex: row.index }),
      };
    })
    .filter(
      ({ span, cell, isLabelled }) => isLabelled || span.right <= cell.right,
    );
}

// The nearest text that names an organisation or a party says whose ABN it is.
function findOwnerText({ cell, span }) {
  const textBefore = cell.words
    .filter(word => word.left < span.left)
    .map(word => word.text)
    .join(' ');
  const leftCell = cell.page.rows[cell.rowIndex].cells.findLast(
    other => other.right <= cell.left,
  );
  const hasOwnLabel = /[a-z]/i.test(textBefore) || !leftCell;
  const labelCell = hasOwnLabel ? cell : { ...leftCell, page: cell.page };
  const namesOwner = text =>
    isOtherPartyText(text) ||
    scoreBusinessName(cleanName(text)) >= MIN_OWNER_WORDING ||
    /employer|company|payer/i.test(text);
  const texts = [
    hasOwnLabel ? textBefore : leftCell.text,
    ...listCellsAbove(labelCell, MAX_ROWS_ABOVE).map(other => other.text),
    leftCell?.text ?? '',
  ];
  // "Quay Dental · ABN …" names its owner, whatever its business-name score.
  if (/[a-z] [·•–-] A/.test(textBefore)) {
    return textBefore;
  }
  const index = texts.findIndex(namesOwner);
  const introduction = /\b(?:to|by|at):?$/i.test(texts[index + 1])
    ? `${texts[index + 1]} `
    : '';
  return index === -1 ? '' : introduction + texts[index];
}

function scoreAbn({ cell, isLabelled, isValid, ownerText }) {
  return computeWeightedScore(WEIGHTS, {
    isLabelled,
    isValid,
    hasOwner: ownerText !== '',
    isOwnerEmployer: /employ(?:er|ing)|on behalf of/i.test(ownerText),
    isInLetterhead: cell.rowIndex < LETTERHEAD_ROW_COUNT,
  });
}
