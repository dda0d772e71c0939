import type { ReactNode } from 'react';

import { CenteredSvg } from '../graphics/CenteredSvg';
import { DIAL_RADII } from './dial-geometry';

/** One layer of the dial, `size` points wide. Its children use the dial's own units. */
export function DialLayer({ size, children }: { size: number; children: ReactNode }) {
  return (
    <CenteredSvg size={size} radius={DIAL_RADII.frame}>
      {children}
    </CenteredSvg>
  );
}
