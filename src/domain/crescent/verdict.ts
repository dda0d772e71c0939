import type { OdehResult, YallopClass, YallopResult } from './criteria';
import { isSightingPossible } from './criteria';

export type Verdict =
  'easy' | 'clear_sky' | 'binoculars' | 'optical_only' | 'marginal' | 'not_visible';

const VERDICTS_BY_CLASS: Record<YallopClass, Verdict> = {
  A: 'easy',
  B: 'clear_sky',
  C: 'binoculars',
  D: 'optical_only',
  E: 'marginal',
  F: 'marginal',
};

/** Combines the criteria. Yallop's finer classes lead; `marginal` means that only Odeh's allows a sighting. */
export function getVerdict({ yallop, odeh }: { yallop: YallopResult; odeh: OdehResult }): Verdict {
  return isSightingPossible(yallop, odeh)
    ? VERDICTS_BY_CLASS[yallop.visibilityClass]
    : 'not_visible';
}
