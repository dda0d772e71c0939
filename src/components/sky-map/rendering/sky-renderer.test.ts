import { Skia } from '@shopify/react-native-skia';

import { formatSkyObjectId } from '@/domain/catalog/sky-object';
import {
  applyCameraChange,
  createMapView,
  toScreenPoint,
  WHOLE_SKY_CAMERA,
} from '@/domain/sky-map/camera';
import { getBody } from '@/domain/sky-map/sky-frame';
import { computeSkyScene } from '@/domain/sky-map/sky-scene';
import { applyLocale, i18n } from '@/i18n/i18n';
import { getSkyObjectName } from '@/i18n/sky-object-name';
import { NORMAL_THEME } from '@/theme/theme';

import {
  computeReferencePosition,
  defineReferenceStar,
  RIYADH,
} from '../../../../tests/reference-sky';
import {
  createTestParagraphBuilder,
  enableSkiaGradients,
  readPicturePixels,
} from '../../../../tests/skia-fixtures';
import {
  ALL_LAYERS,
  EVENING_MS,
  HIPS,
  PHONE_VIEWPORT,
  toExpectedMapPoint,
} from '../../../../tests/sky-map-fixtures';
import { createMapStyle } from './map-style';
import { createSkyRenderer } from './sky-renderer';
import { getSkyProgram } from './sky-shader';
import { styleScene } from './styled-scene';

const VIEW = createMapView(WHOLE_SKY_CAMERA, 0, PHONE_VIEWPORT);
const MANSION_CONTENT = { ...ALL_LAYERS, selectedObject: { kind: 'mansion', index: 3 } };

function createStyle(content) {
  applyLocale({ language: 'en', numberingSystem: 'latin', uses24HourClock: true });
  return createMapStyle({
    content,
    theme: NORMAL_THEME,
    qiblaBearingDeg: 244,
    paragraphBuilder: createTestParagraphBuilder('ltr'),
    skyProgram: getSkyProgram(),
    t: i18n.t,
    getObjectName: getSkyObjectName,
    language: 'en',
    fontScale: 1,
  });
}

const createScene = (instantMs, content) =>
  styleScene(computeSkyScene(instantMs, RIYADH, content), NORMAL_THEME);

function renderHourlyFrames(renderer, style, frameCount) {
  for (let hour = 0; hour < frameCount; hour++) {
    const scene = createScene(EVENING_MS + hour * 3_600_000, MANSION_CONTENT);
    renderer.renderFrame({ scene, style, view: VIEW, obstacles: [] });
  }
}

/** Returns the red, green and blue that the map has at a screen point. */
function readColor(point, { instantMs = EVENING_MS, milkyWay = false, view = VIEW } = {}) {
  const layers = { constellationLines: false, names: false, mansions: false, milkyWay };
  const content = { layers, selectedObject: null };
  const input = {
    scene: createScene(instantMs, content),
    style: createStyle(content),
    view,
    obstacles: [],
  };
  const picture = createSkyRenderer().renderFrame(input);
  const [red, green, blue] = readPicturePixels(
    picture,
    { width: 1, height: 1 },
    { x: -point.x, y: -point.y },
  );
  return { red, green, blue };
}

const locatePosition = (position) => toScreenPoint(VIEW, toExpectedMapPoint(position));

/** Returns a function that counts the Skia objects created from now on and not disposed of. */
function trackLiveObjects({ skyProgram, paragraphBuilder }) {
  const spies = [
    jest.spyOn(Object.getPrototypeOf(Skia.PictureRecorder()), 'finishRecordingAsPicture'),
    jest.spyOn(Skia, 'PictureRecorder'),
    jest.spyOn(Skia, 'Paint'),
    jest.spyOn(Skia.ColorFilter, 'MakeBlend'),
    jest.spyOn(Skia.Path, 'MakeFromSVGString'),
    jest.spyOn(Skia.Shader, 'MakeRadialGradient'),
    jest.spyOn(skyProgram.effect, 'makeShaderWithChildren'),
    jest.spyOn(paragraphBuilder, 'build'),
  ];
  return () =>
    spies.flatMap((spy) => spy.mock.results).filter(({ value }) => !value.ref.isDeleted()).length;
}

/** Lists the functions that `worklet` captures, at any depth, that the UI thread cannot call. */
function listPlainFunctions(worklet) {
  return Object.entries(worklet.__closure)
    .filter(([, value]) => typeof value === 'function')
    .flatMap(([name, value]) => (value.__workletHash ? listPlainFunctions(value) : [name]));
}

beforeEach(enableSkiaGradients);
afterEach(() => jest.restoreAllMocks());

describe('createSkyRenderer', () => {
  it('calls only worklets, as do the camera’s gestures', () => {
    expect([createSkyRenderer, applyCameraChange].flatMap(listPlainFunctions)).toEqual([]);
  });

  it('holds no more Skia objects after a second day of slider steps than after the first', () => {
    const style = createStyle(MANSION_CONTENT);
    const countLiveObjects = trackLiveObjects(style);
    const renderer = createSkyRenderer();
    renderHourlyFrames(renderer, style, 24);
    const firstCount = countLiveObjects();

    renderHourlyFrames(renderer, style, 24);

    expect(countLiveObjects()).toBe(firstCount);
  });

  it('releases every Skia object when it is disposed of', () => {
    const style = createStyle(MANSION_CONTENT);
    const countLiveObjects = trackLiveObjects(style);
    const renderer = createSkyRenderer();
    renderHourlyFrames(renderer, style, 2);
    expect(countLiveObjects()).toBeGreaterThan(0);

    renderer.dispose();

    expect(countLiveObjects()).toBe(0);
  });

  it('shares a few gradients among all the glows of a scene', () => {
    const makeGradient = jest.spyOn(Skia.Shader, 'MakeRadialGradient');

    renderHourlyFrames(createSkyRenderer(), createStyle(MANSION_CONTENT), 1);

    expect(makeGradient.mock.calls.length).toBeLessThan(5);
  });

  it('names the Moon, Aldebaran and Orion where they are close together', () => {
    const content = { ...ALL_LAYERS, layers: { ...ALL_LAYERS.layers, mansions: false } };
    const scene = createScene(EVENING_MS, content);
    const renderer = createSkyRenderer();

    renderer.renderFrame({ scene, style: createStyle(content), view: VIEW, obstacles: [] });

    expect(renderer.getLabelTargets().map(({ object }) => formatSkyObjectId(object))).toEqual(
      expect.arrayContaining(['planet-moon', `star-${HIPS.aldebaran}`, 'constellation-Ori']),
    );
  });

  it.each([
    ['the Cygnus star cloud', { rightAscensionDeg: 316, declinationDeg: 46 }, true],
    ['the Puppis star fields', { rightAscensionDeg: 117, declinationDeg: -27 }, true],
    ['the Square of Pegasus', { rightAscensionDeg: 355, declinationDeg: 20 }, false],
  ])('draws the Milky Way in %s (%j): %s', (_, target, isExpected) => {
    const point = locatePosition(
      computeReferencePosition(defineReferenceStar(target), EVENING_MS, RIYADH),
    );

    expect(readColor(point, { milkyWay: true }).red - readColor(point).red > 8).toBe(isExpected);
  });

  it('warms the horizon under the Sun at dusk, and not the opposite one', () => {
    const instantMs = Date.parse('2027-01-18T17:45+03:00');

    const colors = [249, 69].map((azimuthDeg) =>
      readColor(locatePosition({ altitudeDeg: 2, azimuthDeg }), { instantMs }),
    );

    expect(colors.map(({ red, blue }) => red > blue)).toEqual([true, false]);
  });

  it('lights the western half of a first-quarter Moon on the meridian', () => {
    const instantMs = Date.parse('2027-01-15T17:30+03:00');
    const moon = getBody(createScene(instantMs, ALL_LAYERS), 'moon');
    const view = createMapView({ ...moon.point, zoom: 16 }, 0, PHONE_VIEWPORT);

    const colors = [-10, 10].map((offsetX) =>
      readColor({ x: 195 + offsetX, y: 309 }, { instantMs, view }),
    );

    expect(colors.map(({ red }) => red > 150)).toEqual([false, true]);
  });
});
