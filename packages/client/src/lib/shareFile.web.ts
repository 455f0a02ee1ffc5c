/** A browser shares a file by downloading it. */
import { files } from '../data/files';

/** Long enough for the browser to have begun reading it. */
const OPEN_MS = 60_000;

export async function shareFile(
  path: string,
  type: string,
  fileName: string
): Promise<void> {
  const { uri, close } = await files.openForSharing(path, type, fileName);
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
  setTimeout(close, OPEN_MS);
}
