import { Directory, File, Paths, UploadType } from 'expo-file-system';
import type { Files } from '@/lib/device';

const DATA_ADDRESS = /^data:[^,]*;base64,/;

const fileAt = (path: string) => new File(Paths.document, path);

function newFileAt(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Two screens can ask for the same picture at once, so each download has a file of its own. */
let downloads = 0;

export const files: Files = {
  async keep(sourceUri, path) {
    const file = newFileAt(path);

    if (DATA_ADDRESS.test(sourceUri)) {
      await file.write(sourceUri.replace(DATA_ADDRESS, ''), { encoding: 'base64' });
    } else {
      await new File(sourceUri).copy(file);
    }
    return file.size;
  },

  exists: (path) => fileAt(path).exists,
  uriOf: (path) => fileAt(path).uri,
  readBase64: (path) => fileAt(path).base64(),

  upload(path, { url, headers, signal }, fields) {
    return fileAt(path).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      headers,
      signal,
      // An iOS background session waits for a connection instead of failing, which stalls a sync.
      sessionType: 'foreground',
    });
  },

  // Android leaves part of a file behind when a download breaks, so it gets its name only when whole.
  async download(path, { url, headers, signal }) {
    downloads += 1;
    const part = new File(Paths.cache, `download-${downloads}.part`);
    await File.downloadFileAsync(url, part, { headers, signal, idempotent: true });
    await part.move(newFileAt(path), { overwrite: true });

    return fileAt(path).size;
  },

  remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },

  removeFolder(path) {
    const folder = new Directory(Paths.document, path);
    if (folder.exists) folder.delete();
  },
};
