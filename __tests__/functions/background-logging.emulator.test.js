import '../support/isolated-project.js';
import { inspect } from 'node:util';
import { DocumentReference, Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

const functions = await import('../../functions/index.js');
const analysis = { applicantId: 'a1', documentId: 'd1', analysisId: 'n1' };
const formEvent = {
  params: { applicantId: 'a1' },
  data: { after: { data: () => ({ familyName: 'Raman' }) } },
};

beforeAll(() => {
  const error = new RangeError('Invalid value "Raman"');
  vi.spyOn(DocumentReference.prototype, 'get').mockRejectedValue(error);
  vi.spyOn(Query.prototype, 'get').mockRejectedValue(error);
});

test.each([
  ['auditApplicantForm', formEvent],
  ['analyseDocument', { data: { analysis } }],
  ['sweepUnfinishedWork', {}],
  ['rewrapFileKeys', {}],
])(
  '%s fails without the client data in an error message',
  async (functionName, event) => {
    const error = await functions[functionName]
      .run(event)
      .catch(thrown => thrown);

    const output = inspect([error, logger.error.mock.calls], { depth: null });
    expect(error.message).toBe(`${functionName} failed`);
    expect(output).toContain('RangeError');
    expect(output).not.toContain('Raman');
  },
);
