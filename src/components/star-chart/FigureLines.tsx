import { Path } from 'react-native-svg';

import type { StarFigure } from '@/domain/star-chart/star-field';
import { useTheme } from '@/hooks/useTheme';

import { createFigureLinesPath } from './star-paths';

/** The brass lines that join the stars of a chart's subject. */
export function FigureLines({ lines, zoom }: { lines: StarFigure['lines']; zoom: number }) {
  const { colors } = useTheme();
  return (
    <Path
      d={createFigureLinesPath(lines, zoom)}
      stroke={colors.heritage}
      strokeWidth={1.2}
      strokeLinecap="round"
    />
  );
}
