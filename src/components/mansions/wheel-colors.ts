import type { Theme } from '@/theme/theme';

/** The wheel's colours that are not tokens. In red mode its sky is black and its text at full red. */
export function getWheelColors({ adaptColor, colors, isRedMode }: Theme) {
  return {
    limbLight: adaptColor('#2E2513'),
    limbDark: adaptColor('#15110A'),
    limbMedium: adaptColor('#241C0E'),
    skyInner: isRedMode ? colors.canvas : '#060A18',
    skyOuter: isRedMode ? colors.canvas : '#0E1936',
    numberRing: adaptColor('#100D08'),
    currentSkyInner: isRedMode ? colors.mapHighlight : '#162B62',
    currentNumberRing: adaptColor('#33280F'),
    currentName: isRedMode ? colors.canvas : '#1A1305',
    name: isRedMode ? colors.heritage : '#E4C688',
    number: isRedMode ? colors.heritage : '#B39860',
    star: adaptColor('#F3F1EA'),
    phaseLit: adaptColor('#B3AC9A'),
    phaseUnlit: adaptColor('#2B2B2B'),
  };
}
