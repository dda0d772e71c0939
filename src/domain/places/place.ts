import { z } from 'zod';

import type { Observer } from '../astronomy/observer';
import { isValidTimeZone } from '../time/time-zone';

export const PLACE_LIMITS = {
  nameLength: { min: 1, max: 40 },
  lat: { min: -90, max: 90 },
  lon: { min: -180, max: 180 },
  elevationM: { min: -500, max: 9000 },
} as const;

const createRangeSchema = ({ min, max }: { min: number; max: number }) =>
  z.number().min(min).max(max);

/** The fields of a place that the user supplies. */
export const placeDraftSchema = z.object({
  name: z.string().trim().min(PLACE_LIMITS.nameLength.min).max(PLACE_LIMITS.nameLength.max),
  lat: createRangeSchema(PLACE_LIMITS.lat),
  lon: createRangeSchema(PLACE_LIMITS.lon),
  elevationM: createRangeSchema(PLACE_LIMITS.elevationM),
  timeZone: z.string().refine(isValidTimeZone),
  /** ISO 3166-1 code of the region whose official dates apply; null at sea or when unknown. */
  countryCode: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable(),
  source: z.enum(['gps', 'search', 'manual']),
});

export const placeSchema = placeDraftSchema.extend({
  id: z.string().min(1),
  isActive: z.boolean(),
  createdAt: z.coerce.date(),
});

export type PlaceDraft = z.infer<typeof placeDraftSchema>;
export type Place = z.infer<typeof placeSchema>;

export function toObserver(place: Pick<Place, 'lat' | 'lon' | 'elevationM'>): Observer {
  return { latitudeDeg: place.lat, longitudeDeg: place.lon, elevationM: place.elevationM };
}
