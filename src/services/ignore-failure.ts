/** Awaits a step, such as a cleanup, whose failure must not change the outcome of its caller. */
export function ignoreFailure(step: Promise<unknown>): Promise<unknown> {
  return step.catch(() => {})
}
