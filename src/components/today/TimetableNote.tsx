import { View } from 'react-native';

import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { Icon } from '../Icon';

export function TimetableNote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row items-center gap-2 px-5 py-2">
      <Icon name={icon} size={16} color="warning" />
      <AppText variant="caption" color="textSecondary" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
