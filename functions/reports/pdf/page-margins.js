import { formatDate } from '../../domain/dates.js';
import { createLogo } from './icons.js';
import { createRule, createText } from './layout.js';
import { COLORS, PAGE_MARGIN } from './theme.js';

const MAX_HEADER_NAME_LENGTH = 48;

/** The header has a fixed height. Page 1 prints the name in full. */
function truncateName(name) {
  const characters = [...name];
  return characters.length > MAX_HEADER_NAME_LENGTH
    ? `${characters.slice(0, MAX_HEADER_NAME_LENGTH).join('')}…`
    : name;
}

export function createHeader({ applicant, version, assessedOn }) {
  const date = formatDate(assessedOn, { hasFullMonth: true });
  return {
    margin: [PAGE_MARGIN, 36, PAGE_MARGIN, 0],
    stack: [
      {
        columnGap: 6,
        marginBottom: 9,
        columns: [
          createLogo(20),
          { ...createText('Attesta', 'brand'), width: 70, marginTop: 1 },
          {
            ...createText(
              `${truncateName(applicant.name)} · Version ${version} · ${date}`,
              'secondary',
            ),
            width: 409,
            alignment: 'right',
            marginTop: 4,
          },
        ],
      },
      createRule(1.4, COLORS.text),
    ],
  };
}

export function createFooter(pageNumber, pageCount) {
  return {
    margin: [PAGE_MARGIN, 12, PAGE_MARGIN, 0],
    stack: [
      createRule(0.6, COLORS.rule),
      {
        marginTop: 8,
        style: 'caption',
        columns: [
          {
            ...createText(
              'Confidential. For reference only; not financial, legal or credit advice.',
            ),
            width: 'auto',
          },
          {
            ...createText(`Page ${pageNumber} of ${pageCount}`),
            alignment: 'right',
          },
        ],
      },
    ],
  };
}
