import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../tests/render-app';

let mockIsBroken;

jest.mock('./Crescent', () => ({
  Crescent: () => {
    if (mockIsBroken) throw new RangeError('No sunset for Riyadh');
    return jest.requireActual('./Crescent').Crescent();
  },
}));

beforeEach(() => {
  mockIsBroken = true;
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

describe('a render error', () => {
  it('is explained in the interface language', async () => {
    await renderApp('/crescent', { language: 'ar' });

    expect(screen.getByRole('heading', { name: 'حدث خطأ ما' })).toBeVisible();
  });

  it('is replaced by the app on retry', async () => {
    await renderApp('/crescent');
    mockIsBroken = false;

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await act(() => jest.advanceTimersByTimeAsync(0));

    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect(screen.getByText(/10 Sha‘bān 1448/)).toBeVisible();
  });

  it('is reported once, without its message, when diagnostics are on', async () => {
    const { diagnosticsClient } = await renderApp('/crescent', { diagnostics: true });

    const errors = diagnosticsClient.getSentDiagnostics().filter(({ kind }) => kind === 'error');

    expect(errors).toMatchObject([{ errorType: 'RangeError' }]);
    expect(JSON.stringify(errors)).not.toMatch(/Riyadh|\//);
  });

  it('is not reported when diagnostics are off', async () => {
    const { diagnosticsClient } = await renderApp('/crescent');

    expect(diagnosticsClient.getSentDiagnostics()).toEqual([]);
  });
});
