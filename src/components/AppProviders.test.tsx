import { act, render, screen } from '@testing-library/react-native';

import { displayLanguage } from '@/actions/language';

import { startApp } from '../../tests/start-app';
import { AppProviders } from './AppProviders';

describe('AppProviders', () => {
  it('mirrors the layout for a right-to-left language without a reload', async () => {
    const services = await startApp();
    render(<AppProviders services={services} />);

    act(() => displayLanguage(services, 'ar'));

    expect(screen.root).toHaveStyle({ direction: 'rtl' });
  });
});
