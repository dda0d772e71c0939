import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PLACE_LIMITS } from '@/domain/places/place';
import type { PlaceFormError } from '@/domain/places/place-form';

import { useFormatter } from './useFormatter';
import type { PlaceFormController } from './usePlaceForm';

const FIELD_LIMITS = {
  name: PLACE_LIMITS.nameLength,
  lat: PLACE_LIMITS.lat,
  lon: PLACE_LIMITS.lon,
  elevationM: PLACE_LIMITS.elevationM,
  timeZone: null,
  countryCode: null,
};

/** Subscribes to one field of the place form, and translates its error. */
export function usePlaceField<Field extends keyof typeof FIELD_LIMITS>(
  { control }: PlaceFormController,
  name: Field,
) {
  const { t } = useTranslation();
  const { isolateValue } = useFormatter();
  const { field, fieldState } = useController({ control, name });

  // A limit is written as it would be typed, without a thousands separator.
  const formatLimit = (limit = 0) => isolateValue(String(limit).replace('-', '−'));
  const limits = FIELD_LIMITS[name];
  const cause = fieldState.error?.message as PlaceFormError | undefined;
  const error =
    cause &&
    t(`places.errors.${cause}`, { min: formatLimit(limits?.min), max: formatLimit(limits?.max) });

  return { value: field.value, registerInput: field.ref, error };
}
