import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { CrescentEvening } from '@/domain/crescent/evening';
import {
  getPrimaryGeometry,
  hasCrescent,
  isNearConjunction,
} from '@/domain/crescent/evening-summary';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { Drawing } from '../graphics/Drawing';
import { SkyGradient } from '../graphics/SkyGradient';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { CrescentMark } from './CrescentMark';

const DUSK_SUN_ALTITUDE_DEG = -5;
const MARK_SIZE = 32;

interface EveningCardProps {
  evening: CrescentEvening;
  caption: string;
  title: string;
  message: string;
  onPress: () => void;
}

/** A link to one evening, with a thumbnail of its crescent. */
export function EveningCard({ evening, caption, title, message, onPress }: EveningCardProps) {
  const { isRedMode } = useTheme();
  const crescent =
    isNearConjunction(evening) && hasCrescent(evening) ? getPrimaryGeometry(evening) : null;

  return (
    <Touchable
      onPress={() => onPress()}
      className={`flex-row items-center overflow-hidden rounded-card bg-surface-raised pe-2 ${isRedMode ? 'border border-border' : ''}`}
    >
      <View className="w-[72px] items-center justify-center self-stretch pb-3">
        <SkyGradient sunAltitudeDeg={DUSK_SUN_ALTITUDE_DEG} />
        <Drawing width={MARK_SIZE} height={MARK_SIZE} label={null}>
          <Svg width={MARK_SIZE} height={MARK_SIZE} style={StyleSheet.absoluteFill}>
            <CrescentMark x={MARK_SIZE / 2} y={MARK_SIZE / 2} radius={14} crescent={crescent} />
          </Svg>
        </Drawing>
      </View>
      <View className="flex-1 py-2 ps-3">
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        <AppText weight="medium">{title}</AppText>
        <AppText variant="subhead" color="textSecondary">
          {message}
        </AppText>
      </View>
      <Icon name="chevron-right" size={20} color="textTertiary" />
    </Touchable>
  );
}
