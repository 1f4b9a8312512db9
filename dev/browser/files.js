import { fromByteArray, toByteArray } from 'base64-js';

const element = (tag, properties) => Object.assign(document.createElement(tag), properties);
const bytesOf = async file => new Uint8Array(await file.arrayBuffer());

const chooseFiles = options =>
  new Promise(resolve => {
    const input = element('input', { type: 'file', ...options });
    input.onchange = input.oncancel = () => resolve([...input.files]);
    input.click();
  });

export const pickers = {
  async files() {
    const files = await chooseFiles({ multiple: true });
    return files.map(file => ({
      name: file.name,
      size: file.size,
      read: (start, end) => bytesOf(file.slice(start, end)),
      discard() {},
    }));
  },
  async image() {
    const [file] = await chooseFiles({ accept: 'image/*' });
    return file ? { type: file.type, base64: fromByteArray(await bytesOf(file)) } : null;
  },
};

/** Sharing is a download. */
export const sharing = {
  async shareFile({ name, type, base64 }) {
    const href = URL.createObjectURL(new Blob([toByteArray(base64)], { type }));
    element('a', { href, download: name }).click();
  },
};

export async function captureView(ref) {
  const { default: html2canvas } = await import('html2canvas-pro');
  const canvas = await html2canvas(ref.current, {
    backgroundColor: null,
    logging: false,
    scale: 3,
  });
  return canvas.toDataURL('image/png').split(',')[1];
}
