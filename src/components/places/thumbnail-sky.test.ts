import { describeThumbnailSky } from './thumbnail-sky';

const RIYADH = { latitudeDeg: 24.7, longitudeDeg: 46.7, elevationM: 0 };
const SIRIUS_HIP = 32349;

describe('describeThumbnailSky', () => {
  it('shows Sirius low in the southeast on a January evening', () => {
    const { stars } = describeThumbnailSky(Date.parse('2027-01-18T19:30+03:00'), RIYADH);
    const sirius = stars.find(({ star }) => star.hip === SIRIUS_HIP);

    expect(sirius?.x).toBeGreaterThan(0.6);
    expect(sirius?.y).toBeGreaterThan(0.6);
  });

  it('shows no stars by day', () => {
    expect(describeThumbnailSky(Date.parse('2027-01-18T12:00+03:00'), RIYADH).stars).toEqual([]);
  });

  it('keeps an overhead Sun in the frame', () => {
    const { sunY } = describeThumbnailSky(Date.parse('2027-06-21T11:55+03:00'), RIYADH);

    expect(sunY).toBeGreaterThan(0.1);
  });
});
