import { findCellBelow, getLineGap } from '../../layout/index.js';
import { classifyLabel, isSummaryRole } from '../labels.js';
import { isFreeText } from './entry-labels.js';
import { MAX_HOURS } from './figure-roles.js';

/** Classifies each figure of `entry` by the text over it, or under it as in a row of tiles. */
export function classifyFigures({ label, figures }, page) {
  const classifyCell = (figure, cell) =>
    classifyLabel(
      figure.isMoney && cell && isFreeText(cell, page) ? cell.text : '',
    );
  const captions = figures.map(figure =>
    classifyCell(figure, findCaptionBelow(figure, page)),
  );
  const isTileRow =
    !label &&
    captions.filter(({ role }) => role).length >
      Math.max(1, figures.length / 2);
  return figures.map((figure, index) => {
    const heading = classifyCell(figure, figure.heading);
    const { role } = captions[index];
    const namesTotal =
      isSummaryRole(role) || role === 'tax' || role === 'super';
    const meaning =
      isTileRow || (!heading.role && namesTotal) ? captions[index] : heading;
    const isQuantity =
      /\b(?:hours|hrs|rate|units)\W*$/i.test(meaning.label) &&
      figure.value <= MAX_HOURS;
    return isQuantity ? { ...meaning, role: 'ignored' } : meaning;
  });
}

// Text between two figures belongs to the nearer one, and to the lower one when neither is nearer.
function findCaptionBelow(figure, page) {
  const cell = findCellBelow(page, figure);
  const nextCell = cell && findCellBelow(page, cell);
  const isHeading =
    nextCell &&
    /^\W*\d[\d,]*\.\d\d\W*$/.test(nextCell.text) &&
    getLineGap(cell, nextCell) <= getLineGap(figure, cell);
  return isHeading && figure.heading ? null : cell;
}
