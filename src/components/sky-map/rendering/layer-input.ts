import type { MapStyle } from './map-style';
import type { StyledScene } from './styled-scene';

/** A layer is drawn in points, with the zenith at the origin and north at the top. */
export interface LayerInput {
  scene: StyledScene;
  style: MapStyle;
  /** Of the disc. */
  radius: number;
  detailZoom: number;
}
