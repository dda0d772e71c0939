import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { UntranslatedText } from '@/components/settings/UntranslatedText';
import { Sheet } from '@/components/Sheet';
import type { LicenseNotice } from '@/domain/licenses/load-license-notices';
import { loadLicenseNotices } from '@/domain/licenses/load-license-notices';
import { useFormatter } from '@/hooks/useFormatter';

export function Licenses() {
  const { t } = useTranslation();
  const { isolateValue } = useFormatter();
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);

  return (
    <>
      <SettingsScreen title={t('about.licenses')}>
        <SettingsGroup hasIcons={false}>
          {loadLicenseNotices().map((notice) => (
            <ListRow
              key={notice.name}
              title={isolateValue(notice.name)}
              subtitle={
                notice.otherNames.length > 0
                  ? isolateValue(notice.otherNames.join(', '))
                  : undefined
              }
              onPress={() => setOpenNotice(notice)}
            />
          ))}
        </SettingsGroup>
      </SettingsScreen>
      {openNotice && (
        <Sheet title={isolateValue(openNotice.name)} onClose={() => setOpenNotice(null)}>
          <ScrollView showsVerticalScrollIndicator={false} contentContainerClassName="px-5 pb-5">
            <UntranslatedText>{openNotice.text}</UntranslatedText>
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}
