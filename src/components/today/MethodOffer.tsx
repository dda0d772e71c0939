import { useTranslation } from 'react-i18next';

import type { MethodSuggestion } from '@/domain/prayer/method-suggestion';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';

import { InlineNotice } from '../InlineNotice';

interface MethodOfferProps {
  suggestion: MethodSuggestion;
  countryCode: string | null;
}

/** Offers the method of a new country, and names everything that accepting it changes. */
export function MethodOffer({ suggestion, countryCode }: MethodOfferProps) {
  const { t } = useTranslation();
  const settings = usePrayerSettingsStore((store) => store.settings);
  const adoptMethod = usePrayerSettingsStore((store) => store.adoptMethod);
  const keepMethod = usePrayerSettingsStore((store) => store.keepMethod);

  const sentences: string[] = [
    t('today.methodOffer.message', { current: t(`methods.names.${settings.method}`) }),
  ];
  if (suggestion.asrSchool !== settings.asrSchool) {
    const school = t(`settings.asrSchool.${suggestion.asrSchool}.name`);
    sentences.push(t('today.methodOffer.asrSchool', { school }));
  }
  if (suggestion.evidence !== 'fitted') sentences.push(t('methods.compareWithMosque'));

  return (
    <InlineNotice
      tone="info"
      icon="map-marker-radius-outline"
      title={t('today.methodOffer.title', { method: t(`methods.names.${suggestion.method}`) })}
      message={sentences.join(' ')}
      actions={[
        {
          label: t('today.methodOffer.adopt'),
          onPress: () => adoptMethod(suggestion, countryCode),
        },
        { label: t('today.methodOffer.keep'), onPress: () => keepMethod(countryCode) },
      ]}
    />
  );
}
