import { existsSync, readdirSync } from 'node:fs';

import { NAVIGATOR_ROUTE_NAMES } from './StackLayout';

describe('NAVIGATOR_ROUTE_NAMES', () => {
  it('lists every route directory that has a layout', () => {
    const expectedNames = readdirSync('app').filter((name) =>
      existsSync(`app/${name}/_layout.tsx`),
    );

    expect(NAVIGATOR_ROUTE_NAMES).toEqual(expectedNames);
  });
});
