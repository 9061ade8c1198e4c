/** Runs a job in one tab at a time. Pages served without HTTPS have no locks. */
export async function exclusively<Result>(
  name: string,
  job: () => Promise<Result>,
): Promise<Result> {
  return navigator.locks ? navigator.locks.request(name, job) : job();
}
