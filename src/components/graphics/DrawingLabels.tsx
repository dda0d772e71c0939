import { DrawingLabel } from './DrawingLabel';
import type { PositionedLabel } from './text-label';

/** The result of `layOutLabels`, inside a `Drawing`. */
export function DrawingLabels({ labels }: { labels: readonly PositionedLabel[] }) {
  return labels.map(({ text, position, style }, index) => (
    <DrawingLabel key={index} numberOfLines={2} {...position} {...style}>
      {text}
    </DrawingLabel>
  ));
}
