import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

const TOPICS = [
  { key: 'stations', icon: 'moon-waxing-crescent' },
  { key: 'seasons', icon: 'weather-sunset-up' },
  { key: 'tables', icon: 'script-text-outline' },
] as const;

/** The row "How the mansions work", and the sheet that it opens. */
export function MansionGuide() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('mansions.guide.title');

  return (
    <>
      <ListRow
        icon="information-outline"
        title={title}
        className="px-5"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ScrollView
            showsVerticalScrollIndicator={false}
            contentContainerClassName="gap-6 px-5 pb-6 pt-2"
          >
            {TOPICS.map(({ key, icon }) => (
              <View key={key} className="gap-1.5">
                <View className="flex-row items-center gap-2.5">
                  <Icon name={icon} size={20} color="heritage" />
                  <AppText role="heading" weight="medium" color="heritageBright" className="flex-1">
                    {t(`mansions.guide.${key}.title`)}
                  </AppText>
                </View>
                <AppText variant="story" color="textSecondary">
                  {t(`mansions.guide.${key}.text`)}
                </AppText>
              </View>
            ))}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}
