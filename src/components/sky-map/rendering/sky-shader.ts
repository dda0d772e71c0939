import type { SkImage, SkRuntimeEffect, SkShader } from '@shopify/react-native-skia';
import { FillType, FilterMode, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';

import { RADIANS_PER_DEGREE } from '@/domain/astronomy/angles';
import type { Vector3 } from '@/domain/astronomy/vector';
import { BAND_LATITUDE_DEG } from '@/domain/sky-map/mansion-band';
import { MILKY_WAY_EXTENT, projectMilkyWayLevels } from '@/domain/sky-map/milky-way';
import { listPoints } from '@/domain/sky-map/projection';

import { drawWithPaint } from './skia-drawing';
import type { StyledScene } from './styled-scene';

export interface SkyProgram {
  effect: SkRuntimeEffect;
  milkyWayTexture: SkShader;
}

/** `#RRGGBBAA`; the alpha is the opacity at full strength. */
export interface SkyTints {
  milkyWay: string;
  mansionBand: string;
}

const TEXTURE_SIZE = 384;
const TEXTURE_SCALE = TEXTURE_SIZE / 2 / MILKY_WAY_EXTENT;
const BLUR_SIGMA = 2.8;
const LEVEL_OPACITY = 0.24;
const ZERO_VECTOR: Vector3 = { x: 0, y: 0, z: 0 };

/** Inverts the map's projection for each pixel, so that no outline is projected as time moves. */
const SKY_SKSL = `
uniform shader milkyWayTexture;
uniform float radius;
uniform float3 sunDirection, eclipticPole, galacticX, galacticY, galacticZ;
uniform float4 zenithColor, horizonColor, sunwardColor, milkyWayTint, bandTint;

half4 main(float2 position) {
  float2 point = position / radius;
  float distanceSquared = min(dot(point, point), 1.0);
  float3 direction = float3(-2.0 * point, 1.0 - distanceSquared) / (1.0 + distanceSquared);

  float haze = 0.55 * distanceSquared + 0.45 * pow(distanceSquared, 8.0);
  float3 color = mix(zenithColor.rgb, horizonColor.rgb, haze);
  float sunProximity = saturate(0.5 + 0.5 * dot(direction, sunDirection));
  color += (sunwardColor.rgb - horizonColor.rgb) * pow(sunProximity * distanceSquared, 5.0);

  float3 galactic = direction * float3x3(galacticX, galacticY, galacticZ);
  float2 texturePoint = -galactic.xy / max(1.0 + galactic.z, 0.0001);
  float density = milkyWayTexture.eval(texturePoint * ${TEXTURE_SCALE} + ${TEXTURE_SIZE / 2}).a;
  color = mix(color, milkyWayTint.rgb, milkyWayTint.a * density * step(-0.9, galactic.z));

  float sinLatitude = abs(dot(direction, eclipticPole));
  float isInBand = step(sinLatitude, ${Math.sin(BAND_LATITUDE_DEG * RADIANS_PER_DEGREE)});
  return half4(mix(color, bandTint.rgb, bandTint.a * isInBand), 1.0);
}`;

let skyProgram: SkyProgram | undefined;

/** Paints the Milky Way's brightness into the alpha channel. */
function createMilkyWayImage(): SkImage {
  const surface = Skia.Surface.Make(TEXTURE_SIZE, TEXTURE_SIZE);
  if (!surface) throw new Error(`Could not allocate a surface of size ${TEXTURE_SIZE}`);
  const canvas = surface.getCanvas();
  const blurFilter = Skia.ImageFilter.MakeBlur(BLUR_SIGMA, BLUR_SIGMA, TileMode.Decal);
  drawWithPaint({}, (paint) => {
    paint.setImageFilter(blurFilter);
    canvas.saveLayer(paint);
  });
  canvas.translate(TEXTURE_SIZE / 2, TEXTURE_SIZE / 2);

  for (const rings of projectMilkyWayLevels()) {
    const builder = Skia.PathBuilder.Make().setFillType(FillType.EvenOdd);
    rings.forEach((ring) => builder.addPoly(listPoints(ring, TEXTURE_SCALE), true));
    const path = builder.build();
    drawWithPaint({ opacity: LEVEL_OPACITY }, (paint) => canvas.drawPath(path, paint));
    path.dispose();
    builder.dispose();
  }

  canvas.restore();
  const image = surface.makeImageSnapshot();
  blurFilter.dispose();
  surface.dispose();
  return image;
}

/** Compiles the shader and paints its texture on first use. Both last as long as the app. */
export function getSkyProgram(): SkyProgram {
  if (skyProgram) return skyProgram;
  const effect = Skia.RuntimeEffect.Make(SKY_SKSL);
  if (!effect) throw new Error('SKY_SKSL did not compile');
  const milkyWayTexture = createMilkyWayImage().makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
  );
  skyProgram = { effect, milkyWayTexture };
  return skyProgram;
}

/** Returns the sky's colour, Milky Way and band tint for a disc of `radius` about the origin. */
export function createSkyShader(
  program: SkyProgram,
  scene: StyledScene,
  tints: SkyTints,
  radius: number,
): SkShader {
  'worklet';
  const { skyColors, milkyWayAxes, mansionBand } = scene;
  const sun = scene.bodies.find(({ id }) => id === 'sun')!;
  const vectors = [sun.direction, mansionBand?.pole ?? ZERO_VECTOR].concat(
    milkyWayAxes ?? [ZERO_VECTOR, ZERO_VECTOR, ZERO_VECTOR],
  );
  const colors = [
    skyColors.zenith,
    skyColors.horizon,
    skyColors.sunward,
    milkyWayAxes ? tints.milkyWay : 'transparent',
    mansionBand ? tints.mansionBand : 'transparent',
  ];
  const uniforms = [radius].concat(
    vectors.flatMap(({ x, y, z }) => [x, y, z]),
    colors.flatMap((color) => Array.from(Skia.Color(color))),
  );
  return program.effect.makeShaderWithChildren(uniforms, [program.milkyWayTexture]);
}
