/** Resolves when a field has nothing left to upload: false if some of it failed. */
type Settle = () => Promise<boolean>;

const byForm = new WeakMap<object, Set<Settle>>();

/** Makes a form's submit wait for a field; returns the undo. */
export function holdSubmit(control: object, settle: Settle): () => void {
  const fields = byForm.get(control) ?? new Set();
  byForm.set(control, fields.add(settle));
  return () => fields.delete(settle);
}

export async function settleUploads(control: object): Promise<boolean> {
  const fields = [...(byForm.get(control) ?? [])];
  const results = await Promise.all(fields.map(settle => settle()));
  return results.every(Boolean);
}
