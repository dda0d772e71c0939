import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { ScenarioInput } from '../../dev/scenario/scenario';
import { openApp } from './app';
import type { Translate } from './strings';
import { createTranslate } from './strings';

/** One screen in one state. The screenshots and the red mode and accessibility tests visit each. */
export interface ScreenState {
  name: string;
  path: string;
  scenario?: ScenarioInput;
  /** The state follows "Delete all my data", which also turns red mode off. */
  resetsPreferences?: boolean;
  /** Taps and types until the state shows. It runs in every language, so it finds text with `t`. */
  prepareState?: (page: Page, t: Translate) => Promise<unknown>;
}

const STATES_DIRECTORY = path.join(__dirname, '../screen-states');
const LONGEST_ANIMATION_MS = 800;

/** The `screenStates` of every file in e2e/screen-states. */
export const SCREEN_STATES: ScreenState[] = fs
  .readdirSync(STATES_DIRECTORY)
  .flatMap(
    (fileName) => createRequire(__filename)(path.join(STATES_DIRECTORY, fileName)).screenStates,
  );

export async function openScreenState(
  page: Page,
  state: ScreenState,
  overrides: ScenarioInput = {},
) {
  await openApp(page, state.path, { ...state.scenario, ...overrides });
  await state.prepareState?.(page, createTranslate(overrides.language ?? 'en'));
  await page.waitForTimeout(LONGEST_ANIMATION_MS);
}

/** Grows the viewport, up to `maxHeight`, until the content that scrolls is all in view. */
export async function expandViewport(page: Page, maxHeight: number) {
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  if (hiddenHeight === 0) return;
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width, height: Math.min(maxHeight, height + hiddenHeight) });
  await page.waitForTimeout(LONGEST_ANIMATION_MS);
}
