import type * as Phone from './files';

export const readPickedFile: typeof Phone.readPickedFile = ({ file }) => file!.text();

export const offerFile: typeof Phone.offerFile = async (name, mimeType, text) => {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
};
