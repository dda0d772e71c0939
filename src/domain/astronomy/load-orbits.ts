import type { PlanetId } from './bodies';
import type { OrbitSeries, PackedOrbitSeries } from './series';
import { unpackSeries } from './series';

let earthOrbit: OrbitSeries | undefined;
let moonOrbit: OrbitSeries | undefined;
const planetOrbits: Partial<Record<PlanetId, OrbitSeries>> = {};

function unpackOrbit(packedOrbit: PackedOrbitSeries): OrbitSeries {
  return {
    longitudeArcsec: unpackSeries(packedOrbit.longitudeArcsec),
    latitudeArcsec: unpackSeries(packedOrbit.latitudeArcsec),
    distanceKm: unpackSeries(packedOrbit.distanceKm),
  };
}

function loadPackedPlanetOrbits() {
  return require('@assets/data/orbit-planets.json') as Record<PlanetId, PackedOrbitSeries>;
}

export function loadEarthOrbit(): OrbitSeries {
  earthOrbit ??= unpackOrbit(require('@assets/data/orbit-earth.json') as PackedOrbitSeries);
  return earthOrbit;
}

export function loadMoonOrbit(): OrbitSeries {
  moonOrbit ??= unpackOrbit(require('@assets/data/orbit-moon.json') as PackedOrbitSeries);
  return moonOrbit;
}

export function loadPlanetOrbit(planet: PlanetId): OrbitSeries {
  return (planetOrbits[planet] ??= unpackOrbit(loadPackedPlanetOrbits()[planet]));
}
