import { buildTextField, CONFIDENCE, sliceSpan } from '../layout/index.js';
import { findAbns, hasLegalSuffix } from '../text/index.js';
import { findBest } from './amounts.js';
import { findOwnCell, listCellsAbove } from './details.js';

/** Wording that marks a name or ABN as that of a fund, a host or a payroll provider. */
export const OTHER_PARTY =
  /super(?!market|ior|visor|store)|\bfund|\busi\b|retirement (?:trust|plan)|\bhost\b|\bclient\b|bureau\b(?! of)|(?:prepared|processed|powered|generated|produced|administered|services|provided) (?:by|with|using)/i;

/**
 * Finds the employer's ABN among those of super funds, hosts and payroll providers.
 * @returns {{ abn: string, isValid: boolean, span: Span, cell: Span, isRivalled: boolean }|null}
 */
export function findEmployerAbn(pages) {
  const candidates = pages
    .flatMap(page => page.rows.flatMap(row => listRowAbns(page, row)))
    .map(candidate => ({ ...candidate, score: scoreAbn(candidate) }))
    .filter(candidate => candidate.score >= 0);
  const best = findBest(candidates, candidate => candidate.score);
  if (!best) {
    return null;
  }
  return {
    ...best,
    isRivalled: candidates.some(
      other => other.abn !== best.abn && other.score === best.score,
    ),
  };
}

/** Builds the field for the result of `findEmployerAbn`. */
export function buildAbnField({ abn, isValid, isRivalled, span }) {
  // A failed checksum in a text layer is the document's own fault, which the checks report.
  const invalidConfidence = span.isOcr
    ? CONFIDENCE.doubtful
    : CONFIDENCE.printed;
  const confidence = isValid ? CONFIDENCE.verified : invalidConfidence;
  return buildTextField(
    'employerAbn',
    abn,
    isRivalled ? Math.min(confidence, CONFIDENCE.uncertain) : confidence,
    span,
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

function scoreAbn({ cell, span, isLabelled, isValid }) {
  const { cells } = cell.page.rows[cell.rowIndex];
  const ownText = cell.text.slice(
    0,
    Math.max(cell.text.indexOf(span.words[0].text), 0),
  );
  const leftCell = cells.findLast(other => other.right <= cell.left);
  const labelCell =
    /[a-z]/i.test(ownText) || !leftCell
      ? cell
      : { ...leftCell, page: cell.page };
  // The nearest text that names an owner decides whose ABN it is.
  const ownerText = [
    ownText.split(/\d{3} ?\d{3}/).at(-1),
    labelCell === cell ? '' : labelCell.text,
    ...listCellsAbove(labelCell, 3).map(other => other.text),
    leftCell?.text ?? '',
  ].find(
    text =>
      OTHER_PARTY.test(text) ||
      hasLegalSuffix(text) ||
      /employer|company|payer/i.test(text),
  );
  if (ownerText && OTHER_PARTY.test(ownerText.split(/on behalf of/i).at(-1))) {
    return -1;
  }
  const isInLetterhead = cell.rowIndex < 6;
  return (
    2 * Number(isLabelled) +
    Number(isValid) +
    Number(Boolean(ownerText)) +
    Number(isInLetterhead) / 2 +
    Number(/employ(?:er|ing)|on behalf of/i.test(ownerText))
  );
}
