import { maskChanges } from '../../../functions/applicants/mask-changes.js';

test('masks the text of a correction and keeps its amounts', () => {
  const changes = maskChanges({
    fields: {
      taxpayerName: 'P Raman 123 456 782',
      businessIncome: '123456782',
    },
    lines: [{ label: 'ATO 123 456 782' }],
    transactions: [{ description: 'Refund 123456782' }],
  });

  expect(changes).toEqual({
    fields: {
      taxpayerName: 'P Raman *** *** ***',
      businessIncome: '123456782',
    },
    lines: [{ label: 'ATO *** *** ***' }],
    transactions: [{ description: 'Refund *********' }],
  });
});
