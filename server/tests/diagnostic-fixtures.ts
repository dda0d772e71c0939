import type { Diagnostic } from '../src/api/schemas.js';

export const ERROR_DIAGNOSTIC: Diagnostic = {
  kind: 'error',
  appVersion: '1.0.0',
  platform: 'ios',
  osVersion: '18.2',
  errorType: 'TypeError',
  stackFrames: ['drawStars@1:2048'],
};

export const DURATION_DIAGNOSTIC: Diagnostic = {
  kind: 'duration',
  appVersion: '1.0.0',
  platform: 'android',
  osVersion: '34',
  name: 'launch',
  durationMs: 412.5,
};
