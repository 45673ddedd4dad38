export { findAbns } from './abns.js';
export { parseAmount, parseNumber } from './amounts.js';
export { findDateRange, findMonthRange } from './date-ranges.js';
export { findDates, inferDate, parseDate } from './dates.js';
export { findFinancialYears } from './financial-years.js';
export {
  cleanName,
  hasLegalSuffix,
  isAddressLine,
  scoreBusinessName,
  scorePersonName,
} from './names.js';
export { repairDigits } from './ocr-digits.js';
export { findPeriodEnded } from './period-lengths.js';
export { compilePhrases } from './phrases.js';
export { listMatches } from './vocabulary.js';
