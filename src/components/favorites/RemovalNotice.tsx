import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SkyObject } from '@/domain/catalog/sky-object';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { getSkyObjectName } from '@/i18n/sky-object-name';

import { AppText } from '../AppText';
import { Button } from '../Button';

export function RemovalNotice({ object, onUndo }: { object: SkyObject; onUndo: () => void }) {
  const { t } = useTranslation();
  const { locale, isolateValue } = useFormatter();
  const name = isolateValue(getSkyObjectName(object, locale.language));
  const message = t('favorites.removed', { name });
  useAnnouncement(message);

  return (
    <View
      aria-live="polite"
      className="m-3 flex-row items-center gap-3 rounded-card border border-border bg-surface-raised px-4 py-1"
    >
      <AppText variant="subhead" className="flex-1">
        {message}
      </AppText>
      <Button variant="link" label={t('favorites.undo')} onPress={onUndo} />
    </View>
  );
}
