import type * as Phone from './formPart';

export const appendFile: typeof Phone.appendFile = async (
  form,
  field,
  file,
) => {
  const content = await fetch(file.uri);
  form.append(field, await content.blob(), file.name);
};
