import { createPng } from '../uploads';

/** Returns what a picker resolves to. `content` is a string or a Buffer, a small PNG by default. */
export function createPickedFile({
  name = 'photo.png',
  content = createPng(),
} = {}) {
  const formPart = new Blob([content]);
  return {
    uri: `file:///cache/${name}`,
    name,
    sizeBytes: formPart.size,
    formPart,
  };
}
