/** A file on this device, as plain data. Upload it with `appendFile`. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}
