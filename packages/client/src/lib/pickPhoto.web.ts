/** A browser picks a photo with a file input. */

/** Drawing it also turns it upright, as its orientation tag asks. */
async function shrink(file: File, maxPixels: number): Promise<Blob> {
  const photo = await createImageBitmap(file);
  const scale = Math.min(1, maxPixels / Math.max(photo.width, photo.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(photo.width * scale),
    Math.ceil(photo.height * scale)
  );
  canvas.getContext('2d')?.drawImage(photo, 0, 0, canvas.width, canvas.height);
  photo.close();
  return canvas.convertToBlob();
}

export async function pickPhoto(maxPixels: number): Promise<Blob | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  // What the browser cannot read is left for the backend to judge.
  return file ? shrink(file, maxPixels).catch(() => file) : null;
}
