import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something is deleted. The system's own dialog ignores red mode. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();

  return (
    <Overlay onClose={onCancel} className="justify-center px-7 py-16">
      <View
        role="alertdialog"
        aria-label={title}
        className="shrink rounded-panel border border-border bg-surface"
      >
        <ScrollView showsVerticalScrollIndicator={false} contentContainerClassName="gap-2.5 p-5">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textSecondary" className="mb-2.5">
            {message}
          </AppText>
          <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}
