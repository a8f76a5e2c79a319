/** The jobs of a phone that a browser can really do. */

/** Opens the file chooser and resolves to the file's bytes, or null. */
export function chooseFile(accept = '') {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = async () => resolve(new Uint8Array(await input.files[0].arrayBuffer()));
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export async function canvasToJpeg(canvas) {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return new Uint8Array(await blob.arrayBuffer());
}

export async function encodeJpeg(bytes, maxPixels) {
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const scale = Math.min(maxPixels / Math.max(bitmap.width, bitmap.height), 1);
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvasToJpeg(canvas);
}

function toObjectUrl(content, type) {
  return URL.createObjectURL(new Blob([content], { type }));
}

function download(fileName, content) {
  Object.assign(document.createElement('a'), {
    href: toObjectUrl(content),
    download: fileName,
  }).click();
}

/** Returns the function that gives a stable URL for each photo in `photoFiles`. */
export function createPhotoUriResolver(photoFiles) {
  const urlsByBytes = new WeakMap();
  return (name) => {
    const bytes = photoFiles.get(name);
    if (!bytes) return 'data:image/jpeg;base64,';
    if (!urlsByBytes.has(bytes)) urlsByBytes.set(bytes, toObjectUrl(bytes, 'image/jpeg'));
    return urlsByBytes.get(bytes);
  };
}

/** Downloads what the app shares, and opens what it prints or links to in a new tab. */
export function presentOutput(output) {
  if (output.type === 'file') download(output.name, output.bytes);
  if (output.type === 'text') download('message.txt', output.text);
  if (output.type === 'print') window.open(toObjectUrl(output.html, 'text/html'));
  if (output.type === 'webAddress') window.open(output.address, '_blank', 'noopener');
}
