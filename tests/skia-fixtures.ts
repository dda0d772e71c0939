/** Real fonts and pixels for the tests of code that draws with Skia. */
import fs from 'node:fs';
import v8 from 'node:v8';

import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { createParagraphBuilder } from '@/components/sky-map/rendering/paragraph-builder';

function readTypeface(packageName, familyName) {
  const filePath = `node_modules/@expo-google-fonts/${packageName}/400Regular/${familyName}_400Regular.ttf`;
  return Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(fs.readFileSync(filePath)));
}

/** CanvasKit runs outside Jest's sandbox and rejects its arrays; Node's v8 module copies them out. */
export function enableSkiaGradients() {
  const { Shader } = globalThis.CanvasKit;
  const makeGradient = Shader.MakeRadialGradient;
  jest
    .spyOn(Shader, 'MakeRadialGradient')
    .mockImplementation((center, radius, colors, ...otherArguments) =>
      makeGradient(center, radius, v8.deserialize(v8.serialize(colors)), ...otherArguments),
    );
}

export function createTestParagraphBuilder(direction) {
  const latin = readTypeface('ibm-plex-sans', 'IBMPlexSans');
  const heritage = readTypeface('amiri', 'Amiri');
  return createParagraphBuilder(
    { regular: latin, semibold: latin, fallback: latin, heritage },
    direction,
  );
}

/** Returns the RGBA bytes of `picture`, whose origin is drawn at `origin`. */
export function readPicturePixels(picture, { width, height }, origin = { x: 0, y: 0 }) {
  const surface = Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.translate(origin.x, origin.y);
  canvas.drawPicture(picture);
  const imageInfo = {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  const pixels = canvas.readPixels(0, 0, imageInfo);
  surface.dispose();
  return pixels;
}
