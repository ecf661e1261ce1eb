/** A widget or countdown that cannot be updated must not fail the action that changed it. */
export async function logFailure(
  operationName: string,
  operation: Promise<unknown>,
): Promise<void> {
  try {
    await operation;
  } catch (error) {
    console.warn(`${operationName} failed`, error);
  }
}
