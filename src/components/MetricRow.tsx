import { View } from 'react-native';

import { AppText } from './AppText';

export interface Metric {
  label: string;
  value: string;
  /** A unit or compass point, in small type after the value. */
  suffix?: string;
  caption?: string;
}

/** Up to three figures side by side. A figure too wide for its column moves to the next line. */
export function MetricRow({ metrics, className = '' }: { metrics: Metric[]; className?: string }) {
  const minWidth = `${Math.floor(100 / metrics.length)}%` as const;

  return (
    <View className={`flex-row flex-wrap gap-y-3 ${className}`}>
      {metrics.map(({ label, value, suffix, caption }) => (
        <View key={label} accessible className="max-w-full pe-2" style={{ minWidth }}>
          <AppText variant="subhead" color="textTertiary">
            {label}
          </AppText>
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <AppText variant="metric" className="shrink">
              {value}
            </AppText>
            {suffix !== undefined && (
              <AppText variant="subhead" color="textSecondary">
                {suffix}
              </AppText>
            )}
          </View>
          {caption !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}
