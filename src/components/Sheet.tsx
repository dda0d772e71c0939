import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { RoundButton } from './RoundButton';

const TOP_MARGIN = 12;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Keeps the sheet at full height, for a list whose length changes as the user types. */
  isFullHeight?: boolean;
  /** Content that scrolls by itself when it can overflow. */
  children: ReactNode;
}

/** A modal panel at the bottom of the screen, above the keyboard. */
export function Sheet({ title, onClose, isFullHeight = false, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Overlay onClose={onClose} className="justify-end">
      <View
        className={`shrink rounded-t-panel border border-b-0 border-border bg-surface ${isFullHeight ? 'grow' : ''}`}
        style={{ marginTop: insets.top + TOP_MARGIN, paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center py-2 pe-2 ps-5">
          <AppText role="heading" variant="heading" className="flex-1">
            {title}
          </AppText>
          <RoundButton
            icon="close"
            surface="plain"
            color="textSecondary"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {children}
      </View>
    </Overlay>
  );
}
