/** Awaits a step, such as a cleanup, whose failure must not change the outcome of its caller. */
export async function ignoreFailure(step: Promise<unknown>): Promise<void> {
  await Promise.allSettled([step])
}
