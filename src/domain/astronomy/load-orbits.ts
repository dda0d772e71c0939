import type { PlanetId } from './bodies';
import type { OrbitSeries } from './series';

let earthOrbit: OrbitSeries | undefined;
let moonOrbit: OrbitSeries | undefined;
let planetOrbits: Record<PlanetId, OrbitSeries> | undefined;

export function loadEarthOrbit(): OrbitSeries {
  earthOrbit ??= require('@assets/data/orbit-earth.json') as OrbitSeries;
  return earthOrbit;
}

export function loadMoonOrbit(): OrbitSeries {
  moonOrbit ??= require('@assets/data/orbit-moon.json') as OrbitSeries;
  return moonOrbit;
}

export function loadPlanetOrbit(planet: PlanetId): OrbitSeries {
  planetOrbits ??= require('@assets/data/orbit-planets.json') as Record<PlanetId, OrbitSeries>;
  return planetOrbits[planet];
}
