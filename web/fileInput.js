/** Gives a browser `File` the shape that the phone's pickers return. */
export function describeFile(file) {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    sizeBytes: file.size,
    formPart: file,
  };
}

/** Opens the file chooser. Resolves to null on cancel. */
export function chooseFile(accept) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      hidden: true,
    });
    function finishChoice() {
      const [file] = input.files;
      input.remove();
      resolve(file ? describeFile(file) : null);
    }
    input.addEventListener('change', finishChoice);
    input.addEventListener('cancel', finishChoice);
    // Safari can collect a detached input while its chooser is open.
    document.body.append(input);
    input.click();
  });
}
