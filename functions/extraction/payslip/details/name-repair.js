// Each is a spelling that no name has, with the letter that OCR mistook for it.
const OCR_CONFUSIONS = [
  [/\bl(?=[b-df-hj-np-tv-z][a-z]|an\b)/g, 'I'],
  [/(?<=[A-Z]{2})l(?![a-z])|(?<![a-z])l(?=[A-Z]{2})/g, 'I'],
  [/(?<=[a-z]{2})I(?=[a-z]|\b)(?<!MacI)/g, 'l'],
  [/(?<=[a-z])0(?=[a-z])/g, 'o'],
  [/(?<![\da-z])0(?=['’]?[A-Za-z]{2})/g, 'O'],
];

/** Corrects homoglyphs in `text` when `span` came from OCR. The length does not change. */
export function repairName(text, span) {
  return span.isOcr
    ? OCR_CONFUSIONS.reduce(
        (name, [pattern, letter]) => name.replace(pattern, letter),
        text,
      )
    : text;
}
