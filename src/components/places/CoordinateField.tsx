import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import type { Axis } from '@/domain/places/parse-coordinate';
import { getHemisphere } from '@/domain/places/parse-coordinate';
import { getHemisphereSign, setHemisphereSign } from '@/domain/places/place-form';
import { usePlaceField } from '@/hooks/usePlaceField';
import type { PlaceFormController } from '@/hooks/usePlaceForm';

/** The two fields share a row only where each gets this width, at the default text size. */
const MIN_WIDTH = 152;

/** Has a hemisphere toggle, because the decimal keypad of iOS has no minus key. */
export function CoordinateField({ form, axis }: { form: PlaceFormController; axis: Axis }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { value, registerInput, error } = usePlaceField(form, axis);
  const sign = getHemisphereSign(value, axis);
  const hemisphere = getHemisphere(axis, sign);

  return (
    <View className="shrink grow" style={{ flexBasis: MIN_WIDTH * fontScale }}>
      <TextField
        ref={registerInput}
        label={t(`places.form.${axis}`)}
        value={value.text}
        error={error}
        keyboardType="numeric"
        onChangeText={(text) => form.editCoordinate(axis, { ...value, text })}
        onBlur={form.splitCoordinatePair}
        accessory={
          <Touchable
            aria-label={t(`places.form.hemisphere.${hemisphere}`)}
            onPress={() =>
              form.editCoordinate(axis, setHemisphereSign(value, axis, sign === 1 ? -1 : 1))
            }
            className="-ms-3 self-stretch p-1"
          >
            <View className="min-w-11 grow flex-row items-center justify-center gap-0.5 rounded-lg bg-surface-raised pe-1 ps-2">
              <AppText variant="subhead" weight="medium" color="accent">
                {t(`compassPoints.short.${hemisphere}`)}
              </AppText>
              <Icon name="unfold-more-horizontal" size={14} color="textTertiary" />
            </View>
          </Touchable>
        }
      />
    </View>
  );
}
