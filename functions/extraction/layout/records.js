const BOX_PRECISION = 10_000;

/** Returns the box around the words of `span`, in fractions of the page image. */
export function getBoundingBox(span) {
  const boxes = span.words.map(word => word.boundingBox);
  const left = Math.min(...boxes.map(box => box.x));
  const top = Math.min(...boxes.map(box => box.y));
  const right = Math.max(...boxes.map(box => box.x + box.width));
  const bottom = Math.max(...boxes.map(box => box.y + box.height));
  const roundFraction = fraction =>
    Math.round(fraction * BOX_PRECISION) / BOX_PRECISION;
  return {
    x: roundFraction(left),
    y: roundFraction(top),
    width: roundFraction(right - left),
    height: roundFraction(bottom - top),
  };
}

function locateSpan(span) {
  return {
    pageNumber: span?.pageNumber ?? null,
    boundingBox: span ? getBoundingBox(span) : null,
  };
}

/** Builds an ExtractedField from canonical `valueText`. `span` is null for a derived value. */
export function buildTextField(name, valueText, confidence, span) {
  return {
    name,
    valueText,
    valueCents: null,
    confidence,
    corrected: false,
    originalValue: null,
    ...locateSpan(span),
  };
}

/** Builds an ExtractedField that holds money. `span` is null for a derived value. */
export function buildMoneyField(name, cents, confidence, span) {
  return {
    ...buildTextField(name, (cents / 100).toFixed(2), confidence, span),
    valueCents: cents,
  };
}

/** Keys `fields` by name, skipping the null or undefined ones that were not found. */
export function indexFields(fields) {
  return Object.fromEntries(
    fields.filter(Boolean).map(field => [field.name, field]),
  );
}

/** Builds a document's Line records, with ids that follow the order of `drafts`. */
export function buildLines(drafts) {
  return drafts.map(({ span, ...values }, index) => ({
    id: `line-${index + 1}`,
    category: null,
    ytdCents: null,
    hours: null,
    rateCents: null,
    frequency: null,
    ...values,
    ...locateSpan(span),
    corrected: false,
    original: null,
    removed: false,
  }));
}
