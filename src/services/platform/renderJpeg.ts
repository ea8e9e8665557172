import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

type ImageInput = Parameters<typeof ImageManipulator.manipulate>[0];

/** Scales an image down to `maxEdge` and resolves with the URI of a temporary JPEG. The server cannot decode HEIC. */
export async function renderJpeg(source: ImageInput, maxEdge: number): Promise<string> {
  const context = ImageManipulator.manipulate(source);
  const original = await context.renderAsync();
  const scale = Math.min(1, maxEdge / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  // Each holds a decoded bitmap that the JavaScript garbage collector is slow to free.
  for (const nativeObject of [context, original, resized]) nativeObject.release();
  return uri;
}
