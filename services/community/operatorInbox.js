import { inquirySchema, reportSchema } from '@sabacho/functions/models/inquiry.js';
import { memoize } from 'es-toolkit';

/** What players send the operator. */
export function createOperatorInbox({ backend, session }) {
  // A retry after a lost reply cannot double a message, and a corrected one still gets through.
  const idFor = memoize(() => backend.newId(), { getCacheKey: JSON.stringify });

  const sender = (collection, schema) => (values) => {
    const message = { ...schema.parse(values), profileId: session.uid(), status: 'open' };
    return backend.createOnce(`${collection}/${idFor(message)}`, message);
  };

  return {
    sendInquiry: sender('inquiries', inquirySchema),
    sendReport: sender('reports', reportSchema),
  };
}
