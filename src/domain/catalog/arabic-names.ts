import type { BodyId } from '@/domain/astronomy/bodies';
import { getMansion } from '@/domain/mansions/load-mansions';

import { getConstellation } from './load-constellations';
import { findNamedStar } from './load-named-stars';
import type { SkyObject } from './sky-object';

export interface ArabicName {
  nameArabic: string;
  /** Ayn and hamza are ‘ and ’, and underdots are U+0323, because the font lacks other forms. */
  translit: string;
}

export const BODY_ARABIC_NAMES: Record<BodyId, ArabicName> = {
  sun: { nameArabic: 'الشمس', translit: 'al-Shams' },
  moon: { nameArabic: 'القمر', translit: 'al-Qamar' },
  mercury: { nameArabic: 'عطارد', translit: '‘Ut\u0323ārid' },
  venus: { nameArabic: 'الزهرة', translit: 'al-Zuharah' },
  mars: { nameArabic: 'المريخ', translit: 'al-Mirrīkh' },
  jupiter: { nameArabic: 'المشتري', translit: 'al-Mushtarī' },
  saturn: { nameArabic: 'زحل', translit: 'Zuh\u0323al' },
  uranus: { nameArabic: 'أورانوس', translit: 'Ūrānūs' },
  neptune: { nameArabic: 'نبتون', translit: 'Nibtūn' },
};

function findStarArabicName(hip: number): ArabicName | null {
  const star = findNamedStar(hip);
  if (!star?.nameArabic || !star.translit) return null;
  return { nameArabic: star.nameArabic, translit: star.translit };
}

/** Returns null for a star that has no Arabic name. */
export function getArabicName(object: SkyObject): ArabicName | null {
  switch (object.kind) {
    case 'star':
      return findStarArabicName(object.hip);
    case 'planet':
      return BODY_ARABIC_NAMES[object.body];
    case 'constellation':
      return getConstellation(object.constellationId);
    case 'mansion':
      return getMansion(object.index);
  }
}
