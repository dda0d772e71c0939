/** The place form: its text values, and the rules that turn them into a `PlaceDraft`. */
import { z } from 'zod';

import type { Coordinates } from './locality';
import type { ParseResult } from './numeric-text';
import type { Axis, CoordinateError, HemisphereSign } from './parse-coordinate';
import { parseCoordinate, toSignedDegrees } from './parse-coordinate';
import type { ElevationError } from './parse-elevation';
import { parseElevation } from './parse-elevation';
import type { PlaceDraft } from './place';
import { placeDraftSchema } from './place';

/** Every issue of `placeFormSchema` has one of these codes as its message. */
export type PlaceFormError =
  CoordinateError | ElevationError | 'nameRequired' | 'nameLength' | 'range' | 'timeZoneRequired';

/** About one centimetre, so that editing a place's name does not move it. */
const COORDINATE_DECIMAL_COUNT = 7;

const draftRules = placeDraftSchema.shape;

function reportError(cause: PlaceFormError, context: z.RefinementCtx): never {
  context.addIssue({ code: 'custom', message: cause });
  return z.NEVER;
}

/** Returns the parsed value if it meets the draft's `rule`, and reports the cause otherwise. */
function applyDraftRule<Value>(
  result: ParseResult<Value, PlaceFormError>,
  rule: z.ZodType<Value>,
  ruleError: PlaceFormError,
  context: z.RefinementCtx,
): Value {
  if (!result.isValid) return reportError(result.cause, context);
  return rule.safeParse(result.value).data ?? reportError(ruleError, context);
}

const coordinateInputSchema = z.object({
  text: z.string(),
  /** The hemisphere toggle. A sign or a hemisphere in `text` overrides it. */
  sign: z.literal([1, -1]),
});

export type CoordinateInput = z.infer<typeof coordinateInputSchema>;

const createCoordinateSchema = (axis: Axis) =>
  coordinateInputSchema.transform(({ text, sign }, context) => {
    const parsed = parseCoordinate(text, axis);
    const result = parsed.isValid
      ? { ...parsed, value: toSignedDegrees(parsed.value, sign) }
      : parsed;
    return applyDraftRule(result, draftRules[axis], 'range', context);
  });

export const placeFormSchema = placeDraftSchema.extend({
  name: z.string().transform((text, context) => {
    const ruleError = text.trim() === '' ? 'nameRequired' : 'nameLength';
    return applyDraftRule({ isValid: true, value: text }, draftRules.name, ruleError, context);
  }),
  lat: createCoordinateSchema('lat'),
  lon: createCoordinateSchema('lon'),
  elevationM: z
    .string()
    .transform((text, context) =>
      applyDraftRule(parseElevation(text), draftRules.elevationM, 'range', context),
    ),
  timeZone: z
    .string()
    .transform((value, context) =>
      applyDraftRule({ isValid: true, value }, draftRules.timeZone, 'timeZoneRequired', context),
    ),
});

export type PlaceFormValues = z.input<typeof placeFormSchema>;

export const EMPTY_PLACE_FORM: PlaceFormValues = {
  name: '',
  lat: { text: '', sign: 1 },
  lon: { text: '', sign: 1 },
  elevationM: '',
  timeZone: '',
  countryCode: null,
  source: 'manual',
};

export function toCoordinateInput(degrees: number): CoordinateInput {
  return {
    text: Math.abs(degrees)
      .toFixed(COORDINATE_DECIMAL_COUNT)
      .replace(/\.?0+$/, ''),
    sign: degrees < 0 ? -1 : 1,
  };
}

export function toPlaceFormValues(draft: PlaceDraft): PlaceFormValues {
  return {
    name: draft.name,
    lat: toCoordinateInput(draft.lat),
    lon: toCoordinateInput(draft.lon),
    elevationM: String(draft.elevationM),
    timeZone: draft.timeZone,
    countryCode: draft.countryCode,
    source: draft.source,
  };
}

/** Returns the hemisphere that `input` denotes, which is the one that its toggle must show. */
export function getHemisphereSign(input: CoordinateInput, axis: Axis): HemisphereSign {
  const result = parseCoordinate(input.text, axis);
  return (result.isValid ? result.value.sign : null) ?? input.sign;
}

/** Sets the toggle, and removes from the text a sign or hemisphere that would override it. */
export function setHemisphereSign(
  input: CoordinateInput,
  axis: Axis,
  sign: HemisphereSign,
): CoordinateInput {
  const result = parseCoordinate(input.text, axis);
  const isSignInText = result.isValid && result.value.sign !== null;
  return {
    text: isSignInText ? toCoordinateInput(result.value.magnitudeDeg).text : input.text,
    sign,
  };
}

const coordinatesSchema = placeFormSchema.pick({ lat: true, lon: true });

/** Returns the form's coordinates, or null while either is invalid. */
export function readCoordinates(values: Pick<PlaceFormValues, Axis>): Coordinates | null {
  return coordinatesSchema.safeParse(values).data ?? null;
}
