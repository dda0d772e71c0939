import { View } from 'react-native';

import { AppText } from './AppText';

const DOT_CLASSES = {
  on: 'bg-accent',
  off: 'border border-text-secondary',
  warning: 'bg-warning',
};

interface StatusChipProps {
  label: string;
  status: keyof typeof DOT_CLASSES;
}

export function StatusChip({ label, status }: StatusChipProps) {
  return (
    <View className="min-h-7 shrink flex-row items-center gap-2 rounded-full border border-border bg-panel px-3 py-0.5">
      <AppText
        variant="caption"
        weight="medium"
        color={status === 'off' ? 'textSecondary' : 'textPrimary'}
        className="shrink"
      >
        {label}
      </AppText>
      <View className={`size-[7px] rounded-full ${DOT_CLASSES[status]}`} />
    </View>
  );
}
