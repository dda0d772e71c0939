import {
  Body,
  Equator,
  Horizon,
  Observer as PeerObserver,
  Rotation_EQJ_HOR,
} from 'astronomy-engine';

import { BODY_IDS } from './bodies';
import { toHorizonVector } from './coordinates';
import { computeHorizonMatrix, computeSkySnapshot } from './sky-snapshot';
import { computeSeparationDeg, getLength } from './vector';

const AMMAN = { latitudeDeg: 31.95, longitudeDeg: 35.93, elevationM: 800 };
const PEER_AMMAN = new PeerObserver(31.95, 35.93, 800);
const DATE = new Date('1985-03-20T18:00Z');

it.each(BODY_IDS)('gives the unit vector of %s within 30″ of astronomy-engine', (bodyId) => {
  const peerBody = Object.values(Body).find((name) => name.toLowerCase() === bodyId)!;
  const { ra, dec } = Equator(peerBody, DATE, PEER_AMMAN, true, true);
  const { altitude, azimuth } = Horizon(DATE, PEER_AMMAN, ra, dec);
  const expected = toHorizonVector({ altitudeDeg: altitude, azimuthDeg: azimuth });

  const { id, direction } = computeSkySnapshot(DATE.getTime(), AMMAN).bodies[
    BODY_IDS.indexOf(bodyId)
  ]!;

  expect(id).toBe(bodyId);
  expect(getLength(direction)).toBeCloseTo(1, 12);
  expect(computeSeparationDeg(direction, expected) * 3600).toBeLessThan(30);
});

it('gives the rotation of astronomy-engine with the rows east, north and up', () => {
  const columns = Rotation_EQJ_HOR(DATE, PEER_AMMAN).rot;
  const expected = [
    ...columns.map(([, west]) => -west!),
    ...columns.map(([north]) => north!),
    ...columns.map(([, , up]) => up!),
  ];

  expect(computeHorizonMatrix(DATE.getTime(), AMMAN)).toEqual(
    expected.map((element) => expect.closeTo(element, 5)),
  );
});
