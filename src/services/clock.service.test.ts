import { deviceClock } from './clock.service';

describe('getDeviceUtcOffsetMinutes', () => {
  it('is positive east of Greenwich', () => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-180);

    expect(deviceClock.getDeviceUtcOffsetMinutes(0)).toBe(180);
  });
});
