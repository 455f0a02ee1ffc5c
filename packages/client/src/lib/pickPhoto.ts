/** The door to react-native-image-picker. */
import { launchImageLibrary } from 'react-native-image-picker';

/** A photo for a form, at most `maxPixels` a side. Null when the player picks none. */
export async function pickPhoto(maxPixels: number): Promise<Blob | null> {
  const { assets, errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: maxPixels,
    maxHeight: maxPixels,
    // Below 1, iOS writes even a small HEIC anew as a JPEG. Android always does.
    quality: 0.9
  });
  if (errorCode) {
    throw Object.assign(new Error('No photo was picked'), { code: errorCode });
  }
  const uri = assets?.[0]?.uri;
  if (!uri) return null;
  // A phone's form takes this in a Blob's place. Android needs a type; the backend judges the content.
  return { uri, name: 'photo', type: 'image/jpeg' } as unknown as Blob;
}
