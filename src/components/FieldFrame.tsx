import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface FieldFrameProps {
  label: string;
  error?: string;
  isFocused?: boolean;
  className?: string;
  children: ReactNode;
}

/** The label, border and error of a form field, around a row of `children`. */
export function FieldFrame({
  label,
  error,
  isFocused = false,
  className = '',
  children,
}: FieldFrameProps) {
  const validBorderClassName = isFocused ? 'border-accent' : 'border-border-strong';
  useAnnouncement(error);

  return (
    <View className={`gap-1.5 ${className}`}>
      <AppText variant="subhead" color="textSecondary">
        {label}
      </AppText>
      <View
        className={`min-h-[50px] flex-row items-center rounded-control border bg-canvas ${error ? 'border-danger' : validBorderClassName}`}
      >
        {children}
      </View>
      {error !== undefined && (
        <View role="alert" aria-live="polite" className="flex-row items-center gap-1">
          <Icon name="alert-circle-outline" size={14} color="danger" />
          <AppText variant="caption" color="danger" className="flex-1">
            {error}
          </AppText>
        </View>
      )}
    </View>
  );
}
