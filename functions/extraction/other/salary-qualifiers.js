const SUPER = String.raw`[^$]{0,40}?\bsuper(?:annuation)?\b`;
export const INCLUDES_SUPER = new RegExp(
  String.raw`\binc(?:l|\b)${SUPER}`,
  'i',
);
export const EXCLUDES_SUPER = new RegExp(
  String.raw`(?:\bex(?:cl|\b)|\bplus\b|\+|\bbefore\b|\bnot incl)${SUPER}|\bsuper(?:annuation)? (?:is )?(?:not included|excluded|on top)`,
  'i',
);
const PRO_RATA = /pro[ -]?rat|\b0\.\d+ ?FTE/i;
const ENDED_EMPLOYMENT =
  /\bwas employed\b[^.]*\b(?:until|\d{4} to \d)|\b(?:resigned|made redundant|employment (?:ceased|ended|was terminated)|final (?:\w+ )?salary)\b/i;
const CURRENCY_PREFIX = /\b(?:US|NZ|SG|HK|CA)D? ?$|(?:[£€]|GBP|EUR) ?$/;
const CURRENCY_SUFFIX = /^ ?\(?(?:USD|NZD|SGD|HKD|CAD|GBP|EUR)\b/;

/**
 * Reports whether the letter suggests that `salary` is not what is now paid in
 * Australian dollars before super. A remark anywhere in `letterText` is about
 * `salary` when there are no `otherSalaries` for it to describe.
 */
export function isQualified(salary, otherSalaries, letterText) {
  const { key, textBefore, textAfter } = salary;
  const remarks = otherSalaries.length === 0 ? letterText : textAfter;
  return (
    CURRENCY_PREFIX.test(textBefore) ||
    CURRENCY_SUFFIX.test(textAfter) ||
    PRO_RATA.test(remarks) ||
    ENDED_EMPLOYMENT.test(letterText) ||
    (key !== 'base' && INCLUDES_SUPER.test(remarks))
  );
}
