afterEach(() => {
  jest.restoreAllMocks();
  jest.resetModules();
});

test.each([
  ['1.5', 'decimal-pad'],
  ['1,5', 'numbers-and-punctuation'],
])(
  'a phone that writes %s gets %s for amounts',
  (localNumber, expectedType) => {
    jest.spyOn(Number.prototype, 'toLocaleString').mockReturnValue(localNumber);

    const {
      KEYBOARD_TYPES,
    } = require('../../../../src/components/review/keyboard-types');

    expect(KEYBOARD_TYPES.money).toBe(expectedType);
  },
);
