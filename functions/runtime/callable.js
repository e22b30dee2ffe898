import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { refusal } from './refusal.js';

const PRIVATE_INPUTS = ['key', 'code', 'lat', 'lng'];

const withoutPrivateInputs = (text, data) =>
  PRIVATE_INPUTS.filter((name) => name in data).reduce(
    (redacted, name) => redacted.replaceAll(data[name], `<${name}>`),
    text,
  );

// Google appends the address that it saw. Earlier entries, and so `request.ip`, can be forged.
const callerAddress = ({ headers, socket }) =>
  headers['x-forwarded-for']?.split(',').at(-1).trim() ?? socket.remoteAddress ?? '';

/**
 * Every callable goes through here. `input` is the zod shape of its data, `admit(context)` throws
 * for a caller who may not use it, and `run(context, data)` gives the answer.
 */
export function callable({ input = {}, admit, run }, options = {}) {
  const schema = z.strictObject(input);
  return onCall(options, async (request) => {
    const { success, data } = schema.safeParse(request.data ?? {});
    if (!success) throw refusal('invalid-input');
    try {
      const context = {
        db: getFirestore(),
        auth: getAuth(),
        uid: request.auth?.uid,
        credentialId: request.auth?.token.credentialId,
        address: callerAddress(request.rawRequest),
      };
      await admit(context);
      return await run(context, data);
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      logger.error(withoutPrivateInputs(String(error?.stack ?? error), data));
      throw refusal('unexpected');
    }
  });
}
