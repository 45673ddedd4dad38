// Finds the other income entries that describe one income on several documents.
import { groupBy, listUnique, sortBy, sumBy } from '../collections.js';
import { listWords } from '../names.js';

const YEAR_PATTERN = /\b(FY ?\d{2,4}|20\d\d)([-–/]\d{2,4})?\b/gi;
const GENERIC_WORDS = new Set(
  `rent rents rental property pension income payment payments gross net total the of from for at
  st street rd road ave avenue dr drive ct court pl place cres crescent pde parade
  tce terrace ln lane cl close cct circuit hwy highway blvd boulevard`.split(
    /\s+/,
  ),
);

/** The words of an entry's label that tell one income from another, sorted. */
function listDistinctiveWords({ line }) {
  return listUnique(listWords(line.label.replace(YEAR_PATTERN, '')))
    .filter(word => !GENERIC_WORDS.has(word))
    .sort();
}

function getIncomeKey(entry) {
  return `${entry.key}/${listDistinctiveWords(entry).join(' ')}`;
}

/** True when the label of `entry` only adds words to that of `other`, as "12 Acacia St, Ryde" does to "12 Acacia St" or "Rent". */
function isMoreSpecific(entry, other) {
  const [words, otherWords] = [entry, other].map(listDistinctiveWords);
  return (
    entry.key === other.key &&
    entry.document !== other.document &&
    words.length > otherWords.length &&
    otherWords.every(word => words.includes(word))
  );
}

function getLatestPeriodEnd(entries) {
  return sortBy(entries, entry => entry.periodEnd ?? '').at(-1).periodEnd;
}

/** The latest of `versions`, each a list of entries. When equal or missing dates leave several, the lowest total wins. */
function selectVersion(versions) {
  const latestPeriodEnd = getLatestPeriodEnd(versions.flat());
  const candidates = versions.filter(entries =>
    [null, latestPeriodEnd].includes(getLatestPeriodEnd(entries)),
  );
  return sortBy(candidates, entries =>
    sumBy(entries, entry => entry.annualCents),
  )[0];
}

/** Returns a Map from each repeated entry of `allEntries` to the entries that count in its place. */
export function mapRepeatedEntries(allEntries) {
  const countedByRepeated = new Map();
  const groups = sortBy(
    groupBy(allEntries, getIncomeKey),
    ([entry]) => -listDistinctiveWords(entry).length,
    ([entry]) => getIncomeKey(entry),
  );
  for (const entries of groups) {
    // These are one version, since "Rent" on a return is the total of several properties.
    const specificEntries = allEntries.filter(
      other =>
        !countedByRepeated.has(other) &&
        entries.every(entry => isMoreSpecific(other, entry)),
    );
    const versions = [
      ...groupBy(entries, entry => entry.document.id),
      specificEntries,
    ].filter(version => version.length > 0);
    const countedEntries = selectVersion(versions);
    for (const entry of versions.flat()) {
      if (!countedEntries.includes(entry))
        countedByRepeated.set(entry, countedEntries);
    }
  }
  return countedByRepeated;
}
