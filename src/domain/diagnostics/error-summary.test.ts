import fc from 'fast-check';

import { summarizeError } from './error-summary';

const IOS_FRAME =
  '    at getZone (address at /var/containers/Bundle/Application/7C1F0B52-9D3E/Samt.app/main.jsbundle:1:48210)';

function createError(message, frames, name = 'RangeError') {
  return Object.assign(new Error(message), {
    name,
    stack: [`${name}: ${message}`, ...frames].join('\n'),
  });
}

describe('summarizeError', () => {
  it.each([
    [IOS_FRAME, ['getZone@1:48210']],
    ['    at anonymous (address at index.android.bundle:1:902)', ['anonymous@1:902']],
    ['    at ?anon_0_ (address at index.android.bundle:1:77)', ['anonymous@1:77']],
    ['    at new Zone (http://localhost:8081/index.bundle?platform=ios:120:7)', ['Zone@120:7']],
    ['    at /Users/layla/samt/index.js:3:9', ['anonymous@3:9']],
    ['    at map (native)', []],
    ['    at tryCallOne (address at InternalBytecode.js:1:1296)', []],
  ])('reduces the frame "%s" to %j', (frame, expectedFrames) => {
    expect(summarizeError(createError('failed', [frame])).stackFrames).toEqual(expectedFrames);
  });

  it('gives the same summary for any message, also one that resembles frames', () => {
    const anyLine = fc.oneof(fc.string(), fc.constant('    at Riyadh (24.7:46:7)'));

    fc.assert(
      fc.property(fc.array(anyLine), (lines) => {
        expect(summarizeError(createError(lines.join('\n'), [IOS_FRAME]))).toEqual({
          errorType: 'RangeError',
          stackFrames: ['getZone@1:48210'],
        });
      }),
    );
  });

  it('replaces a name that is not an error type', () => {
    expect(summarizeError(createError('', [], 'Riyadh')).errorType).toBe('Error');
  });

  it('keeps the 30 frames that the server accepts', () => {
    expect(summarizeError(createError('', Array(50).fill(IOS_FRAME))).stackFrames).toHaveLength(30);
  });

  it.each(['Riyadh', { lat: 24.7 }, null])('says nothing about the thrown value %j', (value) => {
    expect(summarizeError(value)).toEqual({ errorType: 'NonError', stackFrames: [] });
  });
});
