import {chooseFiles} from './fileChooser';
import type * as Phone from './files';
import {openLink} from './openLink';

const DOWNLOAD_START_MS = 60_000;

export const pickDataFile: typeof Phone.pickDataFile = async () => {
  const [file] = await chooseFiles({
    accept: '.csv,.tsv,.txt,.xlsx,.geojson,.json',
  });
  return file
    ? {uri: URL.createObjectURL(file), name: file.name, type: file.type}
    : null;
};

export const saveFile: typeof Phone.saveFile = async ({
  name,
  type,
  content,
}) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], {type}));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
};

export const openDocument: typeof Phone.openDocument = openLink;
