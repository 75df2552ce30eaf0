import {type Encoding, fitToBudget, type PhotoShape} from '@field/core/values/photoBudgets';
import ImageEditor from '@react-native-community/image-editor';
import {Image} from 'react-native';
import type {PickedFile} from './files.types';
import {discardPicked, pickedFileAt} from './pickedFiles';

/**
 * Android decodes every nth pixel of a large picture, and throws if the source, rounded to those,
 * passes the edge. A margin of two such pixels prevents that.
 */
function marginOf({source, target}: Encoding) {
  const nth = Math.floor(source.width / target.width);
  return nth > 1 ? 2 * nth : 0;
}

async function encode({uri, name}: PickedFile, encoding: Encoding) {
  const {source, target, quality} = encoding;
  const margin = marginOf(encoding);
  const jpeg = await ImageEditor.cropImage(uri, {
    offset: {x: source.x + margin, y: source.y + margin},
    size: {width: source.width - 2 * margin, height: source.height - 2 * margin},
    displaySize: target,
    format: 'jpeg',
    quality,
  });
  return pickedFileAt(jpeg.path, name, 'image/jpeg');
}

/** Uses up the original, or gives it back if the phone cannot shrink it: a large photo beats none. */
export async function fitPhoto(original: PickedFile, shape: PhotoShape): Promise<PickedFile> {
  try {
    // Both this size and the editor's are those of the picture turned upright by its EXIF.
    const size = await Image.getSize(original.uri);
    const small = await fitToBudget(shape, size, {
      encode: encoding => encode(original, encoding),
      discard: discardPicked,
    });
    await discardPicked(original);
    return small;
  } catch {
    return original;
  }
}
