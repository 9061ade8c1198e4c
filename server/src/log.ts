/** Logs the error's stack alone: a driver's other properties may quote what a user wrote. */
export function logFailure(during: string, error: unknown): void {
  const detail = error instanceof Error ? error.stack : String(error);
  console.error(`${new Date().toISOString()} ${during} failed: ${detail}`);
}
