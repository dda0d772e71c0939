/**
 * Suspends call number `callNumber` of an asynchronous method before it takes effect. Resolves,
 * when that call is made, to the function that resumes it.
 */
export function suspendCall(target, methodName, callNumber = 1): Promise<() => void> {
  const originalMethod = target[methodName];
  let callCount = 0;

  return new Promise((resolveSuspension) => {
    target[methodName] = async (...methodArguments) => {
      if (++callCount === callNumber) await new Promise<void>(resolveSuspension);
      return originalMethod(...methodArguments);
    };
  });
}
