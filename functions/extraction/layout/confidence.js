/** Confidence by the evidence behind a value. The app marks anything under 0.7 "check value". */
export const CONFIDENCE = {
  // Arithmetic, a checksum or a second printing agrees.
  verified: 0.99,
  // A known label names it, and nothing tests it.
  printed: 0.9,
  // Its position or wording implies it.
  likely: 0.78,
  // Other evidence disagrees, or OCR may have misread it.
  uncertain: 0.6,
  // The best of weak candidates.
  doubtful: 0.4,
};

const MIN_CLEAR_OCR_CONFIDENCE = 0.8;

/** Returns the highest confidence that the reading of `span` supports without other evidence. */
export function getReadingConfidence(span) {
  if (!span.isOcr) {
    return CONFIDENCE.printed;
  }
  const isClear = span.words.every(
    word => word.confidence >= MIN_CLEAR_OCR_CONFIDENCE,
  );
  return isClear ? CONFIDENCE.likely : CONFIDENCE.uncertain;
}

/** Returns a copy of a field, line or figure whose confidence is at most `uncertain`. */
export function markUncertain(value) {
  return {
    ...value,
    confidence: Math.min(value.confidence, CONFIDENCE.uncertain),
  };
}
