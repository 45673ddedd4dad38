import { listUnique } from '../../domain/collections.js';
import { memoiseByText } from '../text/memoise.js';
import { compilePhrases, splitPhrases } from '../text/phrases.js';

/** Wordings and abbreviations that mean the same in the label of an amount. */
const SYNONYMS_BY_TERM = {
  business: `bus, businesses, sole trader, sole trading, self employment, self employed,
    freelance, freelancing, contracting, practice, enterprise`,
  employment: 'job, jobs, employer, employers, as an employee',
  income: `inc, earn, earned, earning, earnings, money in, income or loss, income loss`,
  sales: `sales income, sales and fees, fees and sales, sales and services, revenue, revenues,
    turnover, receipts, takings, billings, invoiced`,
  expenses: `exp, exps, expense, expenditure, cost, costs, outgoings, spending, money out`,
  profit: 'profits, loss, surplus, deficit, bottom line',
  salary: 'sal, salaries, wage, wages',
  deductions: 'deduction, dedn, dedns, deds',
  depreciation: 'dep, depn, depr, deprn, deprec, decline in value',
  interest: 'int',
  total: 'tot, totals, overall, grand total',
  net: 'nett, after expenses, after costs, less expenses',
  gross: 'grs, before expenses, before costs',
  before: 'pre',
  after: 'post',
  withheld:
    'withholding, deducted, taken out, held back, remitted, sent to the ato',
};

/** Words that never change which figure a label names. */
const FILLER_WORDS = new Set(
  splitPhrases(`the, an, your, you, our, we, my, its, of, from, for, in, and, or, as, per, by,
    what, how, much, did, is, was, were, are, this, fy, annual, amount, amounts, amt, aud,
    figure, claim, claimed, declared, reported, calculated, accounts, accounting, activity,
    activities, etc, item, label, all, return, returned, lodged, rounded, incurred, charged`),
);

const TERM_BY_SYNONYM = new Map(
  Object.entries(SYNONYMS_BY_TERM).flatMap(([term, text]) =>
    splitPhrases(text).map(synonym => [synonym, term]),
  ),
);
const SYNONYM = new RegExp(
  String.raw`\b(?:${[...TERM_BY_SYNONYM.keys()]
    .sort((first, second) => second.length - first.length)
    .join('|')})\b`,
  'g',
);
const NOTE_WITH_NUMBER = /\([^)]*\d[^)]*\)/g;
const FILLER_PHRASE =
  /\b(?:(?:ex|excl|excluding|exclusive of|net of) gst|(?:for(?: the)?|during the|this|current) (?:financial )?(?:year|period)(?: ended june)?)\b/g;

/**
 * Compiles the labels of amounts as `compilePhrases` does. `matchWhole` also
 * accepts a paraphrase: the same terms in any order, in any of their synonyms
 * and with any filler words, so "Profit from your business" is "business profit".
 * @param {object} [options]
 * @param {object} [options.wholeTextByKey] Phrases that match only as the whole label.
 * @param {string[]} [options.optionalTerms] Terms that a label may add to a phrase.
 */
export function compileLabels(
  textByKey,
  { wholeTextByKey = {}, optionalTerms = [] } = {},
) {
  const vocabulary = compilePhrases(textByKey);
  const wholeVocabulary = compilePhrases(wholeTextByKey);
  const keyByTerms = new Map();
  for (const [key, text] of [textByKey, wholeTextByKey].flatMap(
    Object.entries,
  )) {
    for (const phrase of splitPhrases(text)) {
      const terms = listTerms(phrase).join(' ');
      // "Paid you" must not become "paid".
      const hasLostMeaning = phrase.includes(' ') && !terms.includes(' ');
      if (!hasLostMeaning && !keyByTerms.has(terms)) {
        keyByTerms.set(terms, key);
      }
    }
  }
  const matchParaphrase = text => {
    const key = listTermSubsets(listTerms(text), optionalTerms)
      .map(terms => keyByTerms.get(terms.join(' ')))
      .find(Boolean);
    return key ? { key, start: 0, end: text.length } : null;
  };
  return {
    ...vocabulary,
    matchWhole: memoiseByText(text => {
      const matches = [wholeVocabulary, vocabulary].map(phrases =>
        phrases.matchWhole(text),
      );
      return (
        matches.find(match => match?.distance === 0) ??
        matchParaphrase(text) ??
        matches.findLast(Boolean) ??
        null
      );
    }),
  };
}

// Numbers and single letters are item and box codes.
function listTerms(text) {
  const words = (
    text
      .replace(NOTE_WITH_NUMBER, '')
      .toLowerCase()
      .match(/\p{L}{2,}|\b\p{L}&\p{L}\b/gu) ?? []
  )
    .join(' ')
    .replace(FILLER_PHRASE, '')
    .replace(SYNONYM, synonym => TERM_BY_SYNONYM.get(synonym))
    .split(' ');
  return listUnique(
    words.filter(word => word && !FILLER_WORDS.has(word)),
  ).sort();
}

// Lists `terms`, and then `terms` without each combination of `optionalTerms`.
function listTermSubsets(terms, optionalTerms) {
  return optionalTerms.reduce(
    (subsets, optionalTerm) => [
      ...subsets,
      ...subsets.map(subset => subset.filter(term => term !== optionalTerm)),
    ],
    [terms],
  );
}
