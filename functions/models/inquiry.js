import { z } from 'zod';
import {
  documentId,
  latitude,
  longitude,
  prefectureCode,
  requiredText,
  textUpTo,
} from './values.js';

export const INQUIRY_FIELD_NAME_MAX = 200;
export const NOTES_MAX = 500;
export const REPORT_REASONS = ['harassment', 'inappropriate', 'impersonation', 'spam', 'other'];

// What a player sends the operator. Both documents add profileId, status 'open' and createdAt.

export const inquirySchema = z.object({
  fieldName: requiredText(INQUIRY_FIELD_NAME_MAX),
  prefecture: prefectureCode.optional(),
  notes: textUpTo(NOTES_MAX),
  fieldId: documentId.optional(),
  lat: latitude.optional(),
  lng: longitude.optional(),
});

export const reportSchema = z.object({
  reportedProfileId: documentId,
  reason: z.enum(REPORT_REASONS, 'choiceRequired'),
  notes: textUpTo(NOTES_MAX),
});
