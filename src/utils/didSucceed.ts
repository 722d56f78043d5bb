/** Resolves with whether `operation` fulfilled. It never rejects. */
export function didSucceed(operation: Promise<unknown>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}
