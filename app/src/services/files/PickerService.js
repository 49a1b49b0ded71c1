import { Refusal } from '@wingcall/rules/errors.js';
import { PLAIN_BYTES } from '@wingcall/rules/files/media.js';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';

/** A phone's picked file is read from its `uri`, and a browser's from its `blob`. */
const toPicked = ({ assets }) =>
  (assets ?? []).map((asset) => ({
    name: asset.name ?? asset.fileName ?? asset.uri.split('/').pop(),
    size: asset.size ?? asset.fileSize,
    mime: asset.mimeType || PLAIN_BYTES,
    uri: asset.uri,
    blob: asset.file,
  }));

/** Each resolves to the picked files, or to none if cancelled. A refused permission is a `Refusal`. */
export const createPickerService = ({ present }) => ({
  openSettings: () => Linking.openSettings(),

  documents: async ({ types = '*/*', multiple = false } = {}) =>
    toPicked(await present(() => getDocumentAsync({ type: types, multiple, base64: false }))),

  async photos({ multiple = false, imagesOnly = false } = {}) {
    if (!(await requestMediaLibraryPermissionsAsync()).granted) throw new Refusal('photos_refused');
    const options = {
      mediaTypes: imagesOnly ? ['images'] : ['images', 'videos'],
      allowsMultipleSelection: multiple,
      // JPEG instead of an iPhone's HEIC, which most browsers cannot show.
      preferredAssetRepresentationMode: 'compatible',
      // Android turns HEIC into JPEG only below full quality, and chat cannot take HEIC.
      quality: imagesOnly ? 0.9 : 1,
    };
    return toPicked(await present(() => launchImageLibraryAsync(options)));
  },

  /** Android's camera opens for a photo or for a video, never for either. */
  async camera({ video = false } = {}) {
    if (!(await requestCameraPermissionsAsync()).granted) throw new Refusal('camera_refused');
    const mediaTypes = [video ? 'videos' : 'images'];
    return toPicked(await present(() => launchCameraAsync({ mediaTypes })));
  },
});
