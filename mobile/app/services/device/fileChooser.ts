type Options = Partial<
  Pick<HTMLInputElement, 'accept' | 'multiple' | 'capture'>
>;

/** A browser's file dialog, for the web twins. Cancelling gives no file. */
export function chooseFiles({capture, ...options}: Options): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options, {
    type: 'file',
    hidden: true,
  });
  if (capture) {
    input.setAttribute('capture', capture);
  }
  // Safari sends no event to an input outside the page.
  document.body.append(input);
  return new Promise(resolve => {
    const finish = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}
