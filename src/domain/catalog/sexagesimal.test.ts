import { splitDeclination, splitRightAscension } from './sexagesimal';

describe('splitRightAscension', () => {
  it('gives the catalogue value of Aldebaran', () => {
    expect(splitRightAscension(68.98016)).toEqual({ hours: 4, minutes: 35, seconds: 55 });
  });

  it('rounds the last half second of the circle to zero', () => {
    expect(splitRightAscension(359.999)).toEqual({ hours: 0, minutes: 0, seconds: 0 });
  });
});

describe('splitDeclination', () => {
  it('keeps the sign of Mintaka, less than a degree south of the equator', () => {
    expect(splitDeclination(-0.29909)).toEqual({
      isNegative: true,
      degrees: 0,
      minutes: 17,
      seconds: 57,
    });
  });

  it('carries rounded seconds into the degrees', () => {
    expect(splitDeclination(16.99999)).toMatchObject({ degrees: 17, minutes: 0, seconds: 0 });
  });
});
