import { z } from 'zod';
import { flag, id, optionalText, text } from './fields.js';
import { pageQuery } from './paging.js';

export const REPORT_KINDS = ['person', 'request', 'chat', 'dating', 'promotion', 'event'];

export const REPORT_REASONS = {
  harassment: 'Harassment or threats',
  hate: 'Hate speech',
  sexual: 'Sexual content',
  spam: 'Spam',
  scam: 'Scam or fraud',
  impersonation: 'Pretending to be someone',
  underage: 'A child may be at risk',
  other: 'Something else',
};

export const REPORT_DETAILS_LIMIT = 1000;

/** `reason` is a key of REPORT_REASONS, or free text. */
export const reportSchema = z.object({
  kind: z.enum(REPORT_KINDS, `Choose one of: ${REPORT_KINDS.join(', ')}`),
  targetId: id,
  reason: text(200, 'Choose a reason'),
  details: optionalText(REPORT_DETAILS_LIMIT),
});

export const suspendSchema = z.object({ removeContent: flag.default(false) });

export const suspensionsQuery = pageQuery.extend({ q: text(100).default('') });
