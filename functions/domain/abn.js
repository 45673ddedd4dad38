const ABN_WEIGHTS = [10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19];
const ABN_MODULUS = 89;

/** Removes the separators and "ABN" prefix that people type or paste. */
export function normaliseAbn(text) {
  return text.replace(/^\s*abn:?|[\s.-]/gi, '');
}

export function hasAbnFormat(abn) {
  return /^\d{11}$/.test(abn);
}

/** True when `abn` is 11 digits that pass the Australian Business Register's checksum. */
export function isValidAbn(abn) {
  if (!hasAbnFormat(abn)) return false;
  const digits = [...abn].map(Number);
  digits[0] -= 1;
  const weightedSum = digits.reduce(
    (sum, digit, index) => sum + digit * ABN_WEIGHTS[index],
    0,
  );
  return weightedSum % ABN_MODULUS === 0;
}

/** "51 824 753 556". */
export function formatAbn(abn) {
  return abn.replace(/^(\d{2})(\d{3})(\d{3})(\d{3})$/, '$1 $2 $3 $4');
}
