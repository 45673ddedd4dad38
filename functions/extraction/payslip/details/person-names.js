import { sliceSpan } from '../../layout/index.js';
import { isAddressLine, scorePersonName } from '../../text/index.js';
import { repairName } from './name-repair.js';
import { DETAIL_LABELS, OCCUPATIONS } from '../vocabulary/detail-labels.js';

const PARTICLE = '(?:van|von|de|der|den|da|di|del|dos|la|le|du|bin|al|el) ';
const STARTS_WITH_PARTICLE = new RegExp(`^${PARTICLE}`, 'i');
const NAME_WORD = String.raw`(?:${PARTICLE})*(?:d['’])?\p{Lu}[\p{L}'’.-]*(?![\p{L}\d])`;
/** One word, with any particles before it. */
export const SURNAME = new RegExp(`^(?:${PARTICLE})*\\S+$`, 'i');
const NAME_RUN = new RegExp(
  String.raw`(?<![\p{L}\d])${NAME_WORD}(?:(?:, ?| )${NAME_WORD})+`,
  'gu',
);
// The label of "Tarni Okafor Employee No 4417".
const AFTER_NAME =
  /(?<=\p{L} ?\W? \S*\p{L})\W+(?:ID|Emp|Employee|Staff|Position|Pay|Period|Date|Dept)\b/u;

/**
 * Lists the runs of capitalised words in `source` that could be a person's name.
 * @returns {{ source: Span, span: Span, nameWording: number }[]} `nameWording` is from 0 to 1.
 */
export function listPersonNames(source) {
  const text = repairName(source.text, source).split(AFTER_NAME)[0];
  return [...text.matchAll(NAME_RUN)]
    .filter(match => !isPartOfOtherName(match))
    .map(match => {
      const name = removeJobTitle(
        match[0].replace(/(?<=\p{L}{2})(?:\.|['’]s)$/u, ''),
      );
      const span = sliceSpan(source, match.index, match.index + name.length);
      return {
        source,
        span: { ...span, text: name, rowIndex: source.rowIndex },
        nameWording: scorePersonName(name),
      };
    })
    .filter(
      ({ span, nameWording }) =>
        nameWording > 0 &&
        !isLetterSpaced(span.text) &&
        !DETAIL_LABELS.matchWhole(span.text),
    );
}

/** Reports whether two names agree apart from order, case, titles, initials and middle names. */
export function isSamePerson(firstName, secondName) {
  const [shorter, longer] = [firstName, secondName]
    .map(name => name.toLowerCase().match(/\p{L}{2,}/gu) ?? [])
    .sort((first, second) => first.length - second.length);
  return shorter.every(word => longer.includes(word));
}

// "J & M Kowalski" is a partnership, and "12 King St Newtown" an address.
function isPartOfOtherName({ 0: run, index, input }) {
  const textBefore = input.slice(0, index);
  return (
    /& $/.test(textBefore) ||
    (/\b\d{1,3} $/.test(textBefore) && isAddressLine(`1 ${run}`))
  );
}

// A comma follows the name in "Tarni Okafor, Forklift Driver" and the surname in "Del Rio, Ana".
function removeJobTitle(text) {
  const [head, tail] = text.split(/, ?/);
  if (!tail || scorePersonName(head) === 0) {
    return text;
  }
  const isTitle =
    OCCUPATIONS.matchWithin(tail) !== null ||
    scorePersonName(text) < scorePersonName(head) ||
    (tail.includes(' ') &&
      !STARTS_WITH_PARTICLE.test(head) &&
      scorePersonName(tail) <= scorePersonName(head));
  return isTitle ? head : text;
}

// "P A Y" and "EM PL OY" are spaced-out headings.
function isLetterSpaced(text) {
  return !/\p{Ll}|\p{Lu}{3}|,/u.test(text);
}
