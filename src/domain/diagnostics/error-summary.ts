/** What a diagnostic may say about an error. A message or a file path could hold user data. */
export interface ErrorSummary {
  errorType: string;
  /** `function@line:column` in the app's bundle, innermost first. */
  stackFrames: string[];
}

const MAX_FRAME_COUNT = 30;
const ERROR_TYPE_PATTERN = /^[A-Za-z]{0,50}(Error|Exception)$/;

/** A frame of Hermes or V8. The groups are the function's name, if any, the line and the column. */
const FRAME_PATTERN = /^\s+at (?:(?:async |new )?([\w$.]{1,100}) \()?.*:(\d{1,9}):(\d{1,9})\)?$/;

/** Offsets in the engine's own bytecode mean nothing to the app's source map. */
const ENGINE_FILE_NAME = 'InternalBytecode.js';

function extractStackFrames({ stack = '', message }: Error): string[] {
  // The stack begins with the message, whose lines may resemble frames.
  const lines = stack.replace(message, '').split('\n');
  return lines
    .filter((line) => !line.includes(ENGINE_FILE_NAME))
    .flatMap((line) => {
      const match = FRAME_PATTERN.exec(line);
      return match ? `${match[1] ?? 'anonymous'}@${match[2]}:${match[3]}` : [];
    })
    .slice(0, MAX_FRAME_COUNT);
}

export function summarizeError(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) return { errorType: 'NonError', stackFrames: [] };
  return {
    errorType: ERROR_TYPE_PATTERN.test(error.name) ? error.name : 'Error',
    stackFrames: extractStackFrames(error),
  };
}
