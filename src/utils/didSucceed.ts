/** Resolves with whether `operation` fulfilled. It never rejects. */
export async function didSucceed(
  operation: Promise<unknown>,
  onError?: (error: unknown) => void,
): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    onError?.(error);
    return false;
  }
}
