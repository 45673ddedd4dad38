/**
 * The result of parsing typed input. `error` is fit to show beside the field.
 *
 * @typedef {{ value: *, error: null } | { value: null, error: string }} ParseResult
 */

export function acceptValue(value) {
  return { value, error: null };
}

export function rejectInput(error) {
  return { value: null, error };
}
