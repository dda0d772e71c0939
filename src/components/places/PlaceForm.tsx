import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { PlaceDraft } from '@/domain/places/place';
import { getRegionName } from '@/domain/places/regions';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLanguage } from '@/hooks/useLanguage';
import { usePlaceField } from '@/hooks/usePlaceField';
import { usePlaceForm } from '@/hooks/usePlaceForm';
import type { LocationFailure, LocationFix } from '@/services/location.service';
import { LOCATION_FAILURES } from '@/services/location.service';

import { CitySearch } from './CitySearch';
import { DeviceLocationButton } from './DeviceLocationButton';
import { FormScreen } from './FormScreen';
import { LocationFailureNotice } from './LocationFailureNotice';
import { PickerField } from './PickerField';
import { PlaceTextFields } from './PlaceTextFields';
import { RegionPicker } from './RegionPicker';
import { TimeZonePicker } from './TimeZonePicker';

interface PlaceFormProps {
  /** Null for a new place. */
  initialPlace: PlaceDraft | null;
  onSave: (draft: PlaceDraft) => void;
}

/**
 * The whole screen for adding or editing a place. The route's `failure` parameter explains why the
 * device's location was not used, and `focus=search` starts in the city search.
 */
export function PlaceForm({ initialPlace, onSave }: PlaceFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const parameters = useLocalSearchParams<{ failure?: string; focus?: string }>();
  const [failure, setFailure] = useState(
    LOCATION_FAILURES.find((name) => name === parameters.failure),
  );
  const [openPicker, setOpenPicker] = useState<'timeZone' | 'region' | null>(null);
  const scrollRef = useRef<ScrollView>(null);

  const form = usePlaceForm(initialPlace);
  const timeZone = usePlaceField(form, 'timeZone');
  const countryCode = usePlaceField(form, 'countryCode').value;
  const coordinateInputs = useWatch({ control: form.control, name: ['lat', 'lon'] });
  const guard = useDiscardGuard(form.isDirty);

  function applyFix(fix: LocationFix) {
    setFailure(undefined);
    form.applyFix(fix);
  }

  function showFailure(nextFailure: LocationFailure) {
    setFailure(nextFailure);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function saveDraft(draft: PlaceDraft) {
    guard.disableGuard();
    onSave(draft);
  }

  return (
    <>
      <FormScreen
        title={t(initialPlace ? 'places.editTitle' : 'places.add')}
        scrollRef={scrollRef}
        footer={
          <Button label={t('places.form.save')} onPress={() => void form.submitForm(saveDraft)} />
        }
      >
        {failure && <LocationFailureNotice failure={failure} />}
        <CitySearch isInitiallyOpen={parameters.focus === 'search'} onSelect={form.applyDraft} />
        <PlaceTextFields form={form} />
        <PickerField
          label={t('places.form.timeZone')}
          value={timeZone.value || null}
          placeholder={t('places.form.notChosen')}
          error={timeZone.error}
          onPress={() => setOpenPicker('timeZone')}
        />
        <PickerField
          label={t('places.form.region')}
          value={countryCode && getRegionName(countryCode, language)}
          placeholder={t('places.form.noRegion')}
          onPress={() => setOpenPicker('region')}
        />
        <View className="mt-auto pt-2">
          {/* A new key drops a pending fix, which would overwrite coordinates entered meanwhile. */}
          <DeviceLocationButton
            key={JSON.stringify(coordinateInputs)}
            variant="secondary"
            onFix={applyFix}
            onFailure={showFailure}
          />
        </View>
      </FormScreen>

      {/* Outside the scroll view, which would stop the pickers' lists from being virtualised. */}
      {openPicker === 'timeZone' && (
        <TimeZonePicker
          value={timeZone.value}
          onChange={(value) => form.editField('timeZone', value)}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'region' && (
        <RegionPicker
          value={countryCode}
          onChange={(value) => form.editField('countryCode', value)}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {guard.isConfirming && (
        <ConfirmDialog
          title={t('places.form.discardTitle')}
          message={t('places.form.discardMessage')}
          confirmLabel={t('places.form.discard')}
          cancelLabel={t('places.form.keepEditing')}
          onConfirm={guard.confirmDiscard}
          onCancel={guard.cancelDiscard}
        />
      )}
    </>
  );
}
