import { z } from 'zod';
import { applicantRequestSchema } from '../applicants/request-schema.js';
import { dispatchUserAction } from '../platform/action-router.js';
import { idSchema } from '../platform/input.js';
import { exportApplicant } from './export-applicant.js';
import { generateReport } from './generate-report.js';
import { createLenderPack } from './lender-pack.js';

const MAX_EXTRA_BOXES = 1000;
const DEFAULT_TIME_ZONE = 'Australia/Sydney';

function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en-AU', { timeZone });
    return true;
  } catch {
    return false;
  }
}

// A phone can name a zone that this runtime lacks. The report states which zone it used.
const timeZoneSchema = z.string().refine(isTimeZone).catch(DEFAULT_TIME_ZONE);

const fractionSchema = z.number().min(0).max(1);

const extraBoxSchema = z.object({
  documentId: idSchema,
  pageNumber: z.int(),
  boundingBox: z.object({
    x: fractionSchema,
    y: fractionSchema,
    width: fractionSchema.positive(),
    height: fractionSchema.positive(),
  }),
});

const ACTIONS = {
  generateReport: {
    schema: applicantRequestSchema.extend({
      requestId: idSchema,
      expectedIncomeCents: z.int(),
      timeZone: timeZoneSchema,
    }),
    run: generateReport,
  },
  exportApplicant: { schema: applicantRequestSchema, run: exportApplicant },
  createLenderPack: {
    schema: applicantRequestSchema.extend({
      reportId: idSchema,
      extraBoxes: z.array(extraBoxSchema).max(MAX_EXTRA_BOXES),
    }),
    run: createLenderPack,
  },
};

export function handleReportAction(request) {
  return dispatchUserAction(ACTIONS, request);
}
