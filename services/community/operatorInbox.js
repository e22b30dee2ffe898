import { inquirySchema, reportSchema } from '@sabacho/functions/models/inquiry.js';

/** What players send the operator. A form keeps one `id`, so sending it again cannot double it. */
export function createOperatorInbox({ backend, session }) {
  const sender = (collection, schema) => (id, values) =>
    backend.createOnce(`${collection}/${id}`, {
      ...schema.parse(values),
      profileId: session.uid(),
      status: 'open',
    });

  return {
    sendInquiry: sender('inquiries', inquirySchema),
    sendReport: sender('reports', reportSchema),
  };
}
