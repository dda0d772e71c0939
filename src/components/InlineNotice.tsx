import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Icon } from './Icon';

interface InlineNoticeProps {
  /** An icon's name, or a small drawing. */
  icon: IconName | ReactElement;
  title: string;
  message?: string;
  /** Screen readers announce a warning when it appears. */
  tone?: 'info' | 'warning';
  actions?: { label: string; onPress: () => void }[];
  className?: string;
}

export function InlineNotice({
  icon,
  title,
  message,
  tone = 'warning',
  actions = [],
  className = '',
}: InlineNoticeProps) {
  const isWarning = tone === 'warning';
  useAnnouncement(isWarning ? title : undefined);

  return (
    <View
      role={isWarning ? 'alert' : undefined}
      aria-live={isWarning ? 'polite' : undefined}
      className={`flex-row items-center gap-3.5 rounded-card border border-border bg-surface-raised px-4 py-3.5 ${className}`}
    >
      {typeof icon === 'string' ? (
        <Icon name={icon} size={24} color={isWarning ? 'warning' : 'textSecondary'} />
      ) : (
        icon
      )}
      <View className="flex-1 gap-0.5">
        <AppText weight="medium">{title}</AppText>
        {message !== undefined && (
          <AppText variant="subhead" color="textSecondary">
            {message}
          </AppText>
        )}
        {actions.length > 0 && (
          <View className="-mb-2.5 flex-row flex-wrap gap-x-5">
            {actions.map((action) => (
              <Button key={action.label} variant="link" className="shrink" {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
