import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';

import { LunarMansions } from '@/components/mansions/LunarMansions';
import { RoundButton } from '@/components/RoundButton';
import { Screen } from '@/components/Screen';
import { StarNames } from '@/components/star-names/StarNames';
import { TabHeader } from '@/components/TabHeader';
import { UnderlineTabs } from '@/components/UnderlineTabs';

const SEGMENTS = ['lunarMansions', 'starNames'] as const;

export function Heritage() {
  const { t } = useTranslation();
  const router = useRouter();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('lunarMansions');

  return (
    <Screen edges={['top']}>
      <TabHeader title={t('tabs.heritage')}>
        <RoundButton
          icon="star-outline"
          iconSize={26}
          surface="plain"
          color="textSecondary"
          label={t('favorites.title')}
          onPress={() => router.navigate('/favorites')}
        />
      </TabHeader>
      <UnderlineTabs
        options={SEGMENTS.map((value) => ({ value, label: t(`heritage.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {segment === 'lunarMansions' ? <LunarMansions /> : <StarNames />}
      </KeyboardAvoidingView>
    </Screen>
  );
}
