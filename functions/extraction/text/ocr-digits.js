const DIGIT_BY_LETTER = { O: 0, o: 0, I: 1, l: 1, '|': 1, S: 5, B: 8 };

// A homoglyph counts as a digit only beside a digit and with no other letter
// adjacent, so "2O26" is repaired and "12Oct" is not.
const HOMOGLYPH_RUN =
  /(?<=\d(?:,[Oo]{3})?[.,/-]?)(?:[Oo]{3}|[OoIl|SB]{1,2})(?![A-Za-z])|(?<![A-Za-z])[OoIl]{1,2}(?=[.,/-]?\d)/g;

const HOMOGLYPH_DAY =
  /(?<=^|\s|Mon|Tue|Wed|Thu|Fri|Sat|Sun)(?!I May)[Il][IlOoSB]?(?=[ -](?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)(?:\b|uary|ruary|ch\b|il\b|e\b|y\b|ust\b|t\b|tember|ober|ember))/g;

/**
 * Replaces the letters that OCR confuses with digits, inside numbers only.
 * The result has the length of `text`, so character offsets remain valid.
 */
export function repairDigits(text) {
  return text.replace(HOMOGLYPH_RUN, convertLetters);
}

/** Repairs a day that OCR read wholly as letters ("Fri ll Sep"), keeping the length of `text`. */
export function repairDayNumbers(text) {
  return text.replace(HOMOGLYPH_DAY, convertLetters);
}

function convertLetters(letters) {
  return [...letters].map(letter => DIGIT_BY_LETTER[letter]).join('');
}
