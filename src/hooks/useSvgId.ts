import { useId } from 'react';

/** Returns an identifier for a gradient or clip path that is unique and valid inside `url(#…)`. */
export function useSvgId(): string {
  return `svg${useId().replace(/\W/g, '')}`;
}
