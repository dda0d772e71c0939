import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';

import { startApp } from '../../tests/start-app';
import { AppearanceScope } from './AppearanceScope';
import { AppText } from './AppText';

/** Scales as React Native does: iOS limits both sizes, and Android only the font size. */
function getDisplayedSize({ style, allowFontScaling, maxFontSizeMultiplier }) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const systemScale = allowFontScaling ? PixelRatio.getFontScale() : 1;
  const limitedScale = Math.min(systemScale, maxFontSizeMultiplier);
  return {
    fontSize: fontSize * limitedScale,
    lineHeight: lineHeight * (Platform.OS === 'android' ? systemScale : limitedScale),
  };
}

beforeEach(() => startApp());

describe('AppText at a system text size of 200%', () => {
  beforeEach(() => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);
  });

  it.each([
    [{ variant: 'body' }, { fontSize: 32, lineHeight: 44 }],
    [{ variant: 'display' }, { fontSize: 52, lineHeight: 58 }],
    [{ maxFontSizeMultiplier: 1.5 }, { fontSize: 24, lineHeight: 33 }],
    [
      { maxFontSizeMultiplier: 1.5, allowFontScaling: false },
      { fontSize: 16, lineHeight: 22 },
    ],
  ])('scales the font size and line height together for %j', (props, expectedSize) => {
    render(<AppText {...props}>Fajr</AppText>, { wrapper: AppearanceScope });

    expect(getDisplayedSize(screen.getByText('Fajr').props)).toEqual(expectedSize);
  });
});

describe('AppText with aria-live', () => {
  it('is a native live region', () => {
    render(<AppText aria-live="polite">Fajr</AppText>, { wrapper: AppearanceScope });

    expect(screen.getByText('Fajr')).toHaveProp('accessibilityLiveRegion', 'polite');
  });
});
