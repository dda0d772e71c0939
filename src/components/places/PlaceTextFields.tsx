import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextField } from '@/components/TextField';
import { usePlaceField } from '@/hooks/usePlaceField';
import type { PlaceFormController } from '@/hooks/usePlaceForm';

import { CoordinateField } from './CoordinateField';

/** The Jordan Valley lies below sea level, and the numeric keypad of iOS has no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function PlaceTextFields({ form }: { form: PlaceFormController }) {
  const { t } = useTranslation();
  const { registerInput: registerName, ...name } = usePlaceField(form, 'name');
  const { registerInput: registerElevation, ...elevation } = usePlaceField(form, 'elevationM');

  return (
    <>
      <TextField
        {...name}
        ref={registerName}
        label={t('places.form.name')}
        autoCapitalize="words"
        onChangeText={(text) => form.editField('name', text)}
      />
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        <CoordinateField form={form} axis="lat" />
        <CoordinateField form={form} axis="lon" />
      </View>
      <TextField
        {...elevation}
        ref={registerElevation}
        label={t('places.form.elevation')}
        placeholder={t('places.form.seaLevel')}
        keyboardType={SIGNED_KEYBOARD_TYPE}
        onChangeText={(text) => form.editField('elevationM', text)}
        accessory={
          <AppText color="textTertiary" className="me-3.5">
            {t('places.form.meters')}
          </AppText>
        }
      />
    </>
  );
}
