import {
  buildMoneyField,
  buildTextField,
  CONFIDENCE,
  getReadingConfidence,
} from '../../layout/index.js';
import { listCells, listTextValues } from './pairs.js';
import { BASIS_WORDS } from '../vocabulary/detail-labels.js';

const MIN_ANNUAL_SALARY_CENTS = 500_000;

/** Builds the field for a printed annual salary, or returns null. */
export function buildAnnualSalaryField(items) {
  const figure = items
    .filter(item => item.role === 'annualSalary')
    .flatMap(({ figures }) =>
      figures.filter(
        figure => figures.length === 1 || figure.column?.key !== 'ytd',
      ),
    )
    .find(
      ({ cents, isMoney, text }) =>
        cents >= MIN_ANNUAL_SALARY_CENTS && (isMoney || text.includes(',')),
    );
  return figure
    ? buildMoneyField(
        'annualSalary',
        figure.cents,
        getReadingConfidence(figure),
        figure,
      )
    : null;
}

/** Builds the employment basis field from its label, a cell of its own or casual pay lines. */
export function buildEmploymentBasisField(pages, pairs, earnings) {
  const stated = [
    ...listTextValues(pairs, 'basis').map(span => ({
      span,
      match: BASIS_WORDS.matchWithin(span.text),
    })),
    ...listCells(pages).map(span => ({
      span,
      match: BASIS_WORDS.matchWhole(span.text),
    })),
  ].find(({ match }) => match);
  if (stated) {
    return buildTextField(
      'employmentBasis',
      stated.match.key,
      getReadingConfidence(stated.span),
      stated.span,
    );
  }
  const casualLine = earnings.find(
    item => BASIS_WORDS.matchWithin(item.label)?.key === 'casual',
  );
  return casualLine
    ? buildTextField(
        'employmentBasis',
        'casual',
        CONFIDENCE.likely,
        casualLine.amount,
      )
    : null;
}
