import type { Vector3 } from '@/domain/astronomy/vector';

/** Packs `vectorCount` vectors as consecutive x, y, z values. */
export function packUnitVectors(
  vectorCount: number,
  getVector: (index: number) => Vector3,
): Float32Array {
  const components = new Float32Array(3 * vectorCount);
  for (let index = 0; index < vectorCount; index++) {
    const vector = getVector(index);
    components[3 * index] = vector.x;
    components[3 * index + 1] = vector.y;
    components[3 * index + 2] = vector.z;
  }
  return components;
}
