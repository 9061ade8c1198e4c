import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

import {tellFailed} from './feedback';
import type {LocalFile} from './localFile';
import {openLink} from './openLink';

export interface FileContent {
  name: string;
  type: string;
  content: string | Uint8Array;
}

/** Any file is offered: phones know no type for GeoJSON, and disagree on CSV's. */
export async function pickDataFile(): Promise<LocalFile | null> {
  const {result: file} = await File.pickFileAsync();
  return (
    file && {
      uri: file.uri,
      name: file.name,
      type: file.type || 'application/octet-stream',
    }
  );
}

/** Opens the share sheet, from which a phone saves, prints or sends a file. */
export async function saveFile({
  name,
  type,
  content,
}: FileContent): Promise<void> {
  try {
    const file = new File(Paths.cache, name);
    file.create({overwrite: true});
    file.write(content);
    await shareAsync(file.uri, {mimeType: type});
  } catch {
    tellFailed('saveFailed');
  }
}

/** The system's browser shows a PDF or an `.ics` file; a web view on Android does not. */
export const openDocument: (url: string) => Promise<void> = openLink;
