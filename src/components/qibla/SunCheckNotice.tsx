import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import type { SunCheck } from '@/domain/qibla/sun-check';
import { useFormatter } from '@/hooks/useFormatter';

import { SunMark } from '../graphics/SunMark';
import { InlineNotice } from '../InlineNotice';

const ICON_SIZE = 52;

export function SunCheckNotice({ sunCheck, timeZone }: { sunCheck: SunCheck; timeZone: string }) {
  const { t } = useTranslation();
  const { formatDegrees, formatTime } = useFormatter();
  const { position, nextAlignment } = sunCheck;

  function describePosition(): string {
    if (position.kind !== 'azimuth') return t(`qibla.sun.position.${position.kind}`);
    const { direction, angleDeg } = position.turn;
    if (Math.round(angleDeg) === 0) return t('qibla.sun.position.ahead');
    return t(`qibla.sun.position.${direction}`, { angle: formatDegrees(angleDeg) });
  }

  const sentences = [describePosition()];
  if (nextAlignment) {
    const { kind, day, instantMs } = nextAlignment;
    sentences.push(
      t(`qibla.sun.alignment.${kind}.${day}`, { time: formatTime(instantMs, timeZone) }),
    );
  } else if (position.kind === 'down') {
    sentences.push(t('qibla.sun.returnByDay'));
  }

  return (
    <InlineNotice
      tone="info"
      icon={
        <View aria-hidden className="-mx-2">
          <Svg width={ICON_SIZE} height={ICON_SIZE}>
            <SunMark x={ICON_SIZE / 2} y={ICON_SIZE / 2} radius={ICON_SIZE / 4} />
          </Svg>
        </View>
      }
      title={t('qibla.sun.title')}
      message={sentences.join('\n')}
    />
  );
}
