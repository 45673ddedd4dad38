const WEIGHTS_BY_LENGTH = {
  8: [10, 7, 8, 4, 6, 3, 5, 1],
  9: [1, 4, 3, 7, 5, 8, 6, 9, 10],
};
const MODULUS = 11;

/** Whether 8 or 9 digits pass the ATO's checksum, as one random number in 11 does. */
export function passesChecksum(digits) {
  const weights = WEIGHTS_BY_LENGTH[digits.length];
  if (!weights) return false;
  const weightedSum = weights.reduce(
    (total, weight, index) => total + weight * Number(digits[index]),
    0,
  );
  return weightedSum > 0 && weightedSum % MODULUS === 0;
}

/** Returns every substring of `digits` that is `length` long. */
export function listSubstrings(digits, length) {
  return Array.from(
    { length: Math.max(0, digits.length - length + 1) },
    (_, index) => digits.slice(index, index + length),
  );
}
