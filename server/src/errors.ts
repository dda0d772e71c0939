/** An invalid setting, argument or file. Commands print its message without a stack trace. */
export class InputError extends Error {}

/** Drizzle and the pg pool wrap driver errors; this lists `error` and its causes, outermost first. */
export function listCauses(error: unknown): NodeJS.ErrnoException[] {
  return error instanceof Error ? [error, ...listCauses(error.cause)] : [];
}

/** Omits messages, because a failed query's message quotes its parameters, such as search text. */
export function describeErrorForLog(error: unknown) {
  return listCauses(error).map(({ constructor, code, message, stack = '' }) => ({
    type: constructor.name,
    code,
    stackFrames: stack.replace(message, '').match(/(?<=^ {4}at ).+/gm),
  }));
}
