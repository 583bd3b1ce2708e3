import { disk } from './file-system';

const sizes = new Map();

export const heads = {
  jpeg: '\xff\xd8\xff\xe0',
  cmyk: '\xff\xd8\xff\xe2....prtrCMYKLab ',
  opaquePng: `\x89PNG${'.'.repeat(21)}\x02`,
  alphaPng: `\x89PNG${'.'.repeat(21)}\x06`,
  heic: '\0\0\0\x18ftypheic',
};

/** Puts a photo on the stand-in disk. Without a size it cannot be decoded. */
export function aPhotoFile(head: string, size?, bytes = head.length) {
  const uri = `file:///cache/photo-${disk.size}`;
  const content = Buffer.alloc(bytes);
  content.write(head, 'latin1');
  disk.set(uri, content);
  sizes.set(uri, size);
  return { uri, mimeType: 'image/jpeg' };
}

export const savedCopies = [];

/** Stands in for expo-image-manipulator, which refuses a crop that leaves the picture. */
export const manipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate(uri: string) {
      let size = sizes.get(uri);
      let crop;
      const saveAsync = async ({ format }) => {
        savedCopies.push({ crop, ...size, format });
        return aPhotoFile(heads.jpeg, size);
      };
      return {
        crop(box) {
          const inside =
            box.originX + box.width <= size.width && box.originY + box.height <= size.height;
          if (!inside || !Object.values(box).every(Number.isInteger)) throw new Error('Bad crop');
          crop = box;
          size = { width: box.width, height: box.height };
        },
        resize: (to) => (size = to),
        release() {},
        async renderAsync() {
          if (!size) throw new Error('Cannot decode');
          return { ...size, saveAsync, release() {} };
        },
      };
    },
  },
};
