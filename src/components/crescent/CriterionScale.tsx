import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { mixColors } from '@/theme/color-math';

import { AppText } from '../AppText';

/** The labels share the screen's width, so they scale less than other text. */
const MAX_LABEL_SCALE = 1.15;

interface CriterionScaleProps {
  name: string;
  meaning: string;
  score: string;
  /** The text equivalent of the scale. */
  result: string;
  /** One label a segment, from the worst to the best. */
  segmentLabels: string[];
  selectedLabel: string;
  /** Of the marker: 0 at the worst end, 1 at the best. */
  position: number;
  isVisible: boolean;
}

export function CriterionScale({
  name,
  meaning,
  score,
  result,
  segmentLabels,
  selectedLabel,
  position,
  isVisible,
}: CriterionScaleProps) {
  const { colors } = useTheme();
  const selectedColor = isVisible ? 'accent' : 'warning';

  return (
    <View className="gap-2.5">
      <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
        <AppText weight="medium">{name}</AppText>
        <AppText variant="subhead" color="textSecondary" className="shrink grow">
          {meaning}
        </AppText>
        <AppText variant="subhead">{score}</AppText>
      </View>
      <View accessible role="img" aria-label={result} className="flex-row gap-[3px] pt-1.5">
        {segmentLabels.map((label, index) => {
          const isSelected = label === selectedLabel;
          const backgroundColor = isSelected
            ? colors[selectedColor]
            : mixColors(colors.border, colors.borderStrong, index / (segmentLabels.length - 1));
          return (
            <View key={label} className="flex-1 gap-2">
              <View className="h-1.5 rounded-full" style={{ backgroundColor }} />
              <AppText
                variant="caption"
                align="center"
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? selectedColor : 'textTertiary'}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {label}
              </AppText>
            </View>
          );
        })}
        <View className="absolute inset-x-0 top-0 flex-row">
          <View style={{ width: `${position * 100}%` }} />
          <View className="-ms-[9px] size-[18px] rounded-full border-[3px] border-surface bg-text-primary" />
        </View>
      </View>
    </View>
  );
}
