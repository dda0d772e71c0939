import type { ReactNode } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import { useSvgId } from '@/hooks/useSvgId';

/** Draws `children` only inside the SVG path data `path`. */
export function ClippedGroup({ path, children }: { path: string; children: ReactNode }) {
  const clipId = useSvgId();

  return (
    <>
      <Defs>
        {/* Android caches a clip path and ignores a new `d`, so the key replaces the element. */}
        <ClipPath key={path} id={clipId}>
          <Path d={path} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </>
  );
}
