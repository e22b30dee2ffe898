import { omitBy } from 'es-toolkit';
import { z } from 'zod';
import {
  documentId,
  latitude,
  longitude,
  prefectureCode,
  requiredText,
  webAddress,
} from './values.js';

export const FIELD_KINDS = ['indoor', 'outdoor', 'both'];
export const GUN_TYPES = ['rifle', 'smg', 'pistol', 'shotgun', 'other'];
export const GUN_POWERS = ['electric', 'gas', 'spring'];

const name = requiredText(200);

const fieldSchema = z.object({
  id: documentId,
  name,
  nameKana: name.optional(),
  prefecture: prefectureCode,
  addressText: name.optional(),
  lat: latitude.optional(),
  lng: longitude.optional(),
  precision: z.enum(['exact', 'approximate']).optional(),
  kind: z.enum(FIELD_KINDS).optional(),
  website: webAddress.optional(),
  asOf: z
    .string()
    .regex(/^\d{4}(-\d\d){0,2}$/)
    .optional(),
});

const makerSchema = z.object({
  id: documentId,
  name,
  nameJa: name.optional(),
  country: name.optional(),
});

const gunSchema = z.object({
  id: documentId,
  makerId: documentId,
  model: name,
  modelJa: name.optional(),
  type: z.enum(GUN_TYPES),
  power: z.enum(GUN_POWERS),
  lengthMm: z.int().positive().optional(),
  weightG: z.int().positive().optional(),
  imageUrl: webAddress.optional(),
});

const newsSourceSchema = z.object({
  id: documentId,
  name,
  feedUrl: webAddress,
  active: z.boolean(),
});

/** By collection. `meta/catalogue` holds a version under each of these names. */
export const CATALOGUE_SCHEMAS = {
  fields: fieldSchema,
  makers: makerSchema,
  guns: gunSchema,
  newsSources: newsSourceSchema,
};

// The console leaves null or '' behind when the operator clears a value.
const isBlank = (value) => value === null || value === '';

/** Checks a stored document, with its id, against its collection's schema: `{ data, error }`. */
export const parseCatalogueDocument = (collection, document) =>
  CATALOGUE_SCHEMAS[collection].safeParse(omitBy(document, isBlank));
