import { uniq } from 'es-toolkit';
import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';
import { documentId } from '../models/values.js';

/**
 * Calls `react(db, { before, after, params })` on each write, and again if it fails. Events repeat
 * and arrive in any order, so `react` must work from what is stored now.
 */
export const trigger = (document, react) =>
  onDocumentWritten({ document, retry: true }, async ({ data: { before, after }, params }) => {
    try {
      await react(getFirestore(), { before, after, params });
    } catch (error) {
      // A write that Firestore calls invalid would fail in the same way on every retry.
      if (error.code !== GrpcStatus.INVALID_ARGUMENT) throw error;
      logger.error(error);
    }
  });

/** The ids that `field` held on either side of a change. A console edit can leave anything there. */
export const referencedIds = ({ before, after }, field) =>
  uniq([before.get(field), after.get(field)]).filter((id) => documentId.safeParse(id).success);
