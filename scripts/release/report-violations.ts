/** Prints each violation and sets exit code 1 if there is one. */
export function reportViolations(violations: string[]): void {
  for (const violation of violations) console.error(violation);
  if (violations.length > 0) process.exitCode = 1;
}
