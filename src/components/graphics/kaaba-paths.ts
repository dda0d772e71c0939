/** The Kaaba as SVG path data, centred on the origin and 11 units tall. */
export const KAABA_PATHS = {
  body: 'M0,-5.6L5.3,-4.2V4.2L0,5.6L-5.3,4.2V-4.2Z',
  litFace: 'M0,-5.6L5.3,-4.2V4.2L0,5.6Z',
  belt: 'M-5.4,-1.9L0,-2.8L5.4,-1.9',
  door: 'M1.9,0.3H3.6V3.4L1.9,3.8Z',
};
