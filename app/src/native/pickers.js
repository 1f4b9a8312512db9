import { errorCodes, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { discardCopies, holdFile } from './pickedFiles.js';

const AVATAR_SIDE_PX = 512;

async function pickFiles() {
  try {
    // Neither system has a type for FIT or TCX, so a filter would grey them out.
    const files = await pick({ allowMultiSelection: true });
    return await Promise.all(files.map(holdFile));
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  }
}

async function pickImage() {
  const { assets, didCancel, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: AVATAR_SIDE_PX,
    maxHeight: AVATAR_SIDE_PX,
    quality: 0.8,
    includeBase64: true,
    // JPEG in place of HEIC.
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) return null;
  if (errorCode) throw new Error(errorMessage ?? errorCode);
  const [{ type, base64 }] = assets;
  return { type: type === 'image/jpg' ? 'image/jpeg' : type, base64 };
}

export function createPickers() {
  discardCopies();
  return { files: pickFiles, image: pickImage };
}
