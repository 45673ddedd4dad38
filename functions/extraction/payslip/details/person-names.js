import { sliceSpan } from '../../layout/index.js';
import { scorePersonName } from '../../text/index.js';
import { repairName } from './name-repair.js';
import { DETAIL_LABELS } from '../vocabulary/detail-labels.js';

const PARTICLES = String.raw`(?:(?:van|von|de|der|den|da|di|del|la|le|du|bin|al) )*(?:d['’])?`;
const NAME_WORD = String.raw`${PARTICLES}\p{Lu}[\p{L}'’.-]*(?![\p{L}\d])`;
const NAME_RUN = new RegExp(
  String.raw`(?<![\p{L}\d])${NAME_WORD}(?:(?:, ?| )${NAME_WORD})+`,
  'gu',
);
// The job title of "Tarni Okafor, Forklift Driver", or the label of "Tarni Okafor Employee No 4417".
const AFTER_NAME =
  /(?<=\p{L}{4,} \p{L}{3,}), \p{Lu}\p{Ll}+ \p{Lu}|(?<=\p{L} ?\W? \S*\p{L})\W+(?:ID|Emp|Employee|Staff|Position|Pay|Period|Date|Dept)\b/u;

/**
 * Lists the runs of capitalised words in `source` that could be a person's name.
 * @returns {{ source: Span, span: Span, nameWording: number }[]} `nameWording` is from 0 to 1.
 */
export function listPersonNames(source) {
  const text = repairName(source.text, source).split(AFTER_NAME)[0];
  return [...text.matchAll(NAME_RUN)]
    .map(match => {
      const name = match[0].replace(/(?<=\p{L}{2})\.$/u, '');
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

// "P A Y" and "EM PL OY" are spaced-out headings.
function isLetterSpaced(text) {
  return !/\p{Ll}|\p{Lu}{3}|,/u.test(text);
}
