import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { LocalFile } from '../files/pick-file';
import { scaledToFit, JPEG_QUALITY, type Redrawn } from './redrawn';

/** Also removes the picker's copy of the photo, which still has its location. */
export async function redraw({ uri }: LocalFile): Promise<Redrawn> {
  const context = ImageManipulator.manipulate(uri);
  const inMemory: { release(): void }[] = [context];
  const copies = [uri];
  try {
    // The picker's own figures do not always allow for a photo that is stored on its side.
    const upright = await context.renderAsync();
    inMemory.push(upright);
    const image = await context.resize(scaledToFit(upright)).renderAsync();
    inMemory.push(image);
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    copies.push(saved.uri);
    return { width: saved.width, height: saved.height, bytes: await new File(saved.uri).bytes() };
  } finally {
    for (const held of inMemory) held.release();
    for (const copy of copies.map((address) => new File(address)))
      if (copy.uri.startsWith(Paths.cache.uri) && copy.exists) copy.delete();
  }
}
