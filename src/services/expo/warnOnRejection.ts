/** Logs the failure of a native call that the instruments can run without. Never rejects. */
export async function warnOnRejection(
  operationName: string,
  call: Promise<unknown>,
): Promise<void> {
  try {
    await call;
  } catch (error) {
    console.warn(`${operationName} failed`, error);
  }
}
