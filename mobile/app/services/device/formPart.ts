import type {LocalFile} from './localFile';

export async function appendFile(
  form: FormData,
  field: string,
  {uri, name, type}: LocalFile,
): Promise<void> {
  // React Native's XMLHttpRequest streams the file that such a part points at.
  form.append(field, {uri, name, type} as unknown as Blob);
}
