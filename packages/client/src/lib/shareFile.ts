/** The door to react-native-share. */
import Share from 'react-native-share';

import { files } from '../data/files';

/** Opens the system's share sheet on a file. Closing the sheet is no error. */
export async function shareFile(
  path: string,
  type: string,
  fileName: string
): Promise<void> {
  const { uri } = await files.openForSharing(path, type, fileName);
  await Share.open({ url: encodeURI(uri), type, failOnCancel: false });
}
