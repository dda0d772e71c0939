import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getRegionName } from '@/domain/places/regions';
import { isMethodApproximate, suggestMethod } from '@/domain/prayer/method-suggestion';
import type { MethodId } from '@/domain/prayer/prayer-settings';
import { METHOD_IDS } from '@/domain/prayer/prayer-settings';
import { useLanguage } from '@/hooks/useLanguage';

import { AppText } from './AppText';
import { MethodRow } from './MethodRow';

function listOtherMethods(suggestedMethod: MethodId): MethodId[] {
  // Iraq's method is the Sunni Endowment's, so the one that Shia users need follows it directly.
  const methods =
    suggestedMethod === 'Iraq' ? new Set<MethodId>(['Tehran', ...METHOD_IDS]) : METHOD_IDS;
  return Array.from(methods).filter((method) => method !== suggestedMethod);
}

function GroupTitle({ children }: { children: string }) {
  return (
    <AppText variant="subhead" color="textSecondary" className="px-5 pb-2 pt-3">
      {children}
    </AppText>
  );
}

interface MethodListProps {
  value: MethodId;
  /** The region of the place, which decides the suggestion. */
  countryCode: string | null;
  onChange: (method: MethodId) => void;
}

/** Every prayer method, the suggested one first. It spans the screen's width and does not scroll. */
export function MethodList({ value, countryCode, onChange }: MethodListProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const suggestion = suggestMethod(countryCode);
  const otherMethods = listOtherMethods(suggestion.method);

  return (
    <View role="radiogroup">
      <GroupTitle>
        {countryCode === null
          ? t('methods.suggested')
          : t('methods.suggestedForRegion', { region: getRegionName(countryCode, language) })}
      </GroupTitle>
      <View className="mb-2">
        <MethodRow
          method={suggestion.method}
          warning={suggestion.evidence === 'fitted' ? null : t('methods.compareWithMosque')}
          isSelected={suggestion.method === value}
          hasDivider={false}
          onPress={() => onChange(suggestion.method)}
        />
      </View>
      <GroupTitle>{t('methods.others')}</GroupTitle>
      {otherMethods.map((method, index) => (
        <MethodRow
          key={method}
          method={method}
          warning={
            method === value && isMethodApproximate(method, countryCode)
              ? t('methods.approximate')
              : null
          }
          isSelected={method === value}
          hasDivider={index < otherMethods.length - 1 && otherMethods[index + 1] !== value}
          onPress={() => onChange(method)}
        />
      ))}
    </View>
  );
}
