import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { startApp } from '../../tests/start-app';
import { AppearanceScope } from './AppearanceScope';
import { TextField } from './TextField';

describe('TextField', () => {
  it('announces its error on iOS, which has no live regions', async () => {
    await startApp();

    render(<TextField label="Name" error="Enter a name" />, { wrapper: AppearanceScope });
    await screen.findByText('Enter a name');

    const texts = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
      ([text]) => text,
    );
    expect(texts).toEqual(Platform.select({ ios: ['Enter a name'], android: [] }));
  });

  it('has a translucent selection on Android, so that red text stays readable', async () => {
    await startApp({ redMode: true });

    render(<TextField label="Name" />, { wrapper: AppearanceScope });

    expect(screen.getByLabelText('Name')).toHaveProp(
      'selectionColor',
      Platform.select({ ios: '#FF0000FF', android: '#FF000059' }),
    );
  });
});
