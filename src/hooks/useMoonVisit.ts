import { useState } from 'react';

import type { MansionVisit } from '@/domain/mansions/visits';
import { findCurrentVisit } from '@/domain/mansions/visits';

/** Returns the Moon's visit that contains `nowMs`: the same object until the Moon moves on. */
export function useMoonVisit(nowMs: number): MansionVisit {
  const [visit, setVisit] = useState(() => findCurrentVisit('moon', nowMs));
  if (visit.startMs <= nowMs && nowMs < visit.endMs) return visit;

  const currentVisit = findCurrentVisit('moon', nowMs);
  setVisit(currentVisit);
  return currentVisit;
}
