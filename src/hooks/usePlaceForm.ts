import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import type { PathValue } from 'react-hook-form';
import { useForm } from 'react-hook-form';

import { createSuggestionOptions } from '@/actions/places';
import type { Axis } from '@/domain/places/parse-coordinate';
import { parseCoordinatePair } from '@/domain/places/parse-coordinate';
import type { PlaceDraft } from '@/domain/places/place';
import type { CoordinateInput, PlaceFormValues } from '@/domain/places/place-form';
import {
  EMPTY_PLACE_FORM,
  placeFormSchema,
  readCoordinates,
  toCoordinateInput,
  toPlaceFormValues,
} from '@/domain/places/place-form';
import { createGpsDraft, suggestPlaceFields } from '@/domain/places/place-suggestion';
import type { LocationFix } from '@/services/location.service';

import { useServices } from './useServices';

/** These fields follow the coordinates until the user edits them. */
const SUGGESTED_FIELDS = ['name', 'elevationM', 'timeZone', 'countryCode'] as const;
type SuggestedField = (typeof SUGGESTED_FIELDS)[number];

export function usePlaceForm(initialPlace: PlaceDraft | null) {
  const services = useServices();
  const form = useForm({
    resolver: zodResolver(placeFormSchema),
    defaultValues: initialPlace ? toPlaceFormValues(initialPlace) : EMPTY_PLACE_FORM,
  });
  const { isDirty, isSubmitted } = form.formState;
  const editedFields = useRef(new Set<SuggestedField>());
  /** The saved place, city or fix that last filled the form. */
  const basePlace = useRef(initialPlace);

  function setField<Field extends keyof PlaceFormValues>(
    field: Field,
    value: PathValue<PlaceFormValues, Field>,
  ) {
    form.setValue(field, value, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function editField<Field extends SuggestedField>(
    field: Field,
    value: PathValue<PlaceFormValues, Field>,
  ) {
    if (value === '') editedFields.current.delete(field);
    else editedFields.current.add(field);
    setField(field, value);
  }

  function setCoordinates(inputs: Record<Axis, CoordinateInput>) {
    setField('lat', inputs.lat);
    setField('lon', inputs.lon);
    setField('source', 'manual');

    const coordinates = readCoordinates(inputs);
    if (!coordinates) return;
    const options = { ...createSuggestionOptions(services, basePlace.current), fallbackName: '' };
    const suggestion = suggestPlaceFields(coordinates, options);
    const values = { ...suggestion, elevationM: String(suggestion.elevationM ?? '') };
    for (const field of SUGGESTED_FIELDS) {
      if (!editedFields.current.has(field)) setField(field, values[field]);
    }
  }

  /** Fills both coordinates if either field holds a pair. */
  function splitCoordinatePair() {
    const { lat, lon } = form.getValues();
    const pair = parseCoordinatePair(lat.text) ?? parseCoordinatePair(lon.text);
    if (pair)
      setCoordinates({ lat: toCoordinateInput(pair.lat), lon: toCoordinateInput(pair.lon) });
  }

  function editCoordinate(axis: Axis, input: CoordinateInput) {
    // A pair that is typed key by key is split later, once its second number is complete.
    const isPaste = input.text.length - form.getValues(axis).text.length > 1;
    setCoordinates({ ...form.getValues(), [axis]: input });
    if (isPaste) splitCoordinatePair();
  }

  /** Replaces every field except a name that the user typed. */
  function applyDraft(draft: PlaceDraft) {
    const isNameEdited = editedFields.current.has('name');
    const name = isNameEdited ? form.getValues('name') : draft.name;
    editedFields.current = new Set(isNameEdited ? ['name'] : []);
    basePlace.current = draft;
    form.reset(toPlaceFormValues({ ...draft, name }), { keepDefaultValues: true });
  }

  function applyFix(fix: LocationFix) {
    applyDraft(createGpsDraft(fix, createSuggestionOptions(services, initialPlace)));
  }

  async function submitForm(onValid: (draft: PlaceDraft) => void) {
    splitCoordinatePair();
    await form.handleSubmit(onValid)();
  }

  return {
    control: form.control,
    isDirty,
    editField,
    editCoordinate,
    splitCoordinatePair,
    applyDraft,
    applyFix,
    submitForm,
  };
}

export type PlaceFormController = ReturnType<typeof usePlaceForm>;
