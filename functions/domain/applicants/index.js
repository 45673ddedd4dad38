export const APPLICANT_TYPE_LABELS = {
  payg: 'PAYG',
  soleTrader: 'Sole trader',
  selfEmployed: 'Self-employed',
};

export function getFullName({ givenName, familyName }) {
  return `${givenName} ${familyName}`;
}
