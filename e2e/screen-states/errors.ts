import type { ScreenState } from '../support/screen-state';

export const screenStates: ScreenState[] = [
  { name: 'not-found', path: '/unknown' },
  { name: 'storage-unreadable', path: '/', scenario: { storage: 'unreadable' } },
  {
    name: 'storage-discard-dialog',
    path: '/',
    scenario: { storage: 'unreadable' },
    prepareState: (page, t) =>
      page.getByRole('button', { name: t('storage.readFailed.discard') }).click(),
  },
  {
    name: 'storage-unwritable',
    path: '/settings',
    scenario: { storage: 'unwritable' },
    prepareState: (page) => page.getByRole('switch').last().click(),
  },
];
