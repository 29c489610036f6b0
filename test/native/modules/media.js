import { phone } from '../phone';
import { assertPermission, requestPermission } from './permissions';

function readMediaFile(uri) {
  if (!phone.mediaFiles.has(uri)) throw new Error(`cannot decode ${uri}`);
  return phone.mediaFiles.get(uri);
}

function writeImageFile({ width, height }, format) {
  const file = { uri: `file:///cache/${phone.mediaFiles.size}.${format}`, width, height };
  phone.mediaFiles.set(file.uri, file);
  return file;
}

async function launchPicker(options) {
  if (phone.isPickerBlocked) return new Promise(() => {});
  const assets = phone.pickerAssets?.map((asset) =>
    options.exif ? asset : { ...asset, exif: null },
  );
  return { canceled: !assets, assets: assets ?? null };
}

function createManipulatorContext(uri) {
  let targetSize = {};
  return {
    resize: (size) => (targetSize = size),
    release() {},
    async renderAsync() {
      const { width, height } = readMediaFile(uri);
      const scale = targetSize.width / width || targetSize.height / height || 1;
      const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
      return {
        ...size,
        release() {},
        saveAsync: async ({ format }) => writeImageFile(size, format),
      };
    },
  };
}

export const mediaModules = {
  ExponentImagePicker: {
    requestCameraPermissionsAsync: () => requestPermission('camera'),
    launchImageLibraryAsync: launchPicker,
    async launchCameraAsync(options) {
      assertPermission('camera');
      return launchPicker(options);
    },
    async getPendingResultAsync() {
      const assets = phone.pendingPickerAssets;
      phone.pendingPickerAssets = null;
      return assets && { canceled: false, assets };
    },
  },
  ExpoImageManipulator: { manipulate: createManipulatorContext },
  ExpoVideoThumbnails: {
    async getThumbnail(uri, { time }) {
      const video = readMediaFile(uri);
      if (!Number.isInteger(time) || time > video.duration) {
        throw new Error(`cannot read a frame at time ${time}`);
      }
      return writeImageFile(video, 'jpeg');
    },
  },
  ExpoMediaLibraryNext: {
    Album: class {},
    Query: class {},
    Asset: class {
      static async create(uri) {
        assertPermission('galleryWrite');
        phone.galleryUris.push(uri);
      }
    },
    requestPermissionsAsync: (isWriteOnly) =>
      requestPermission(isWriteOnly ? 'galleryWrite' : 'galleryRead'),
  },
  ExpoSharing: {
    async shareAsync(uri, { mimeType }) {
      if (!uri.startsWith('file://')) throw new Error(`${uri} is not a local file`);
      phone.sharedItems.push({ uri, mimeType });
    },
  },
};
