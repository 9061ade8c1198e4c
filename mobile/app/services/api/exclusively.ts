/** A phone runs one copy of the app, so there is no other to wait for. */
export function exclusively<Result>(
  _name: string,
  job: () => Promise<Result>,
): Promise<Result> {
  return job();
}
