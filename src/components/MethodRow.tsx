import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Language } from '@/domain/language';
import { getRegionName } from '@/domain/places/regions';
import { listMethodCountries } from '@/domain/prayer/method-suggestion';
import { PRAYER_METHODS } from '@/domain/prayer/prayer-methods';
import type { MethodId, PrayerName } from '@/domain/prayer/prayer-settings';
import { useFormatter } from '@/hooks/useFormatter';
import type { Formatter } from '@/i18n/i18n';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { OptionRow } from './OptionRow';

function formatList(items: string[], t: TFunction): string {
  return items.join(`${t('methods.listSeparator')} `);
}

function describeRules(method: MethodId, t: TFunction, { formatDegrees }: Formatter): string {
  const { fajrAngleDeg, maghribAngleDeg, isha, hasSeasonalTwilight } = PRAYER_METHODS[method];
  const describeAngle = (name: PrayerName, angleDeg: number) =>
    t('methods.angle', {
      prayer: t(`prayers.${name}`),
      angle: formatDegrees(angleDeg, Number.isInteger(angleDeg) ? 0 : 1),
    });

  const rules: string[] = [describeAngle('fajr', fajrAngleDeg)];
  if (maghribAngleDeg !== undefined) rules.push(describeAngle('maghrib', maghribAngleDeg));
  if (isha.kind === 'angle') {
    rules.push(describeAngle('isha', isha.angleDeg));
  } else {
    rules.push(t('methods.ishaInterval', { minutes: isha.minutes }));
    if (isha.ramadanMinutes !== isha.minutes) {
      rules.push(t('methods.ramadanInterval', { minutes: isha.ramadanMinutes }));
    }
  }
  if (hasSeasonalTwilight) rules.push(t('methods.seasonal'));
  return formatList(rules, t);
}

function describeUsage(method: MethodId, t: TFunction, language: Language): string {
  if (method === 'MWL' || method === 'Tehran') return t(`methods.usage.${method}`);
  const countryNames = listMethodCountries(method).map((code) => getRegionName(code, language));
  return t('methods.usage.countries', { countries: formatList(countryNames, t) });
}

interface MethodRowProps {
  method: MethodId;
  /** A caution about the method's accuracy at the user's place. */
  warning: string | null;
  isSelected: boolean;
  hasDivider: boolean;
  onPress: () => void;
}

export function MethodRow({ method, warning, ...optionProps }: MethodRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return (
    <OptionRow
      title={t(`methods.names.${method}`)}
      subtitle={describeRules(method, t, formatter)}
      {...optionProps}
    >
      <AppText variant="caption" color="textTertiary" className="mt-0.5">
        {describeUsage(method, t, formatter.locale.language)}
      </AppText>
      {warning !== null && (
        <View className="mt-1.5 flex-row items-center gap-1.5">
          <Icon name="information-outline" size={16} color="warning" />
          <AppText variant="subhead" color="warning" className="flex-1">
            {warning}
          </AppText>
        </View>
      )}
    </OptionRow>
  );
}
