import { render, screen } from '@testing-library/react-native';
import Svg, { Circle, ClipPath } from 'react-native-svg';

import { ClippedGroup } from './ClippedGroup';

const createDrawing = (path) => (
  <Svg>
    <ClippedGroup path={path}>
      <Circle r={1} />
    </ClippedGroup>
  </Svg>
);

describe('ClippedGroup', () => {
  it('mounts a new clip path when the path changes, because Android caches the old one', () => {
    render(createDrawing('M0,0H1V1Z'));
    const firstInstance = screen.UNSAFE_getByType(ClipPath).instance;

    screen.rerender(createDrawing('M0,0H2V2Z'));

    expect(screen.UNSAFE_getByType(ClipPath).instance).not.toBe(firstInstance);
  });
});
