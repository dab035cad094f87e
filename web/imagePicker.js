import { chooseFile } from './fileInput';

function pickImage() {
  return chooseFile('image/jpeg,image/png,image/heic,.heic');
}

export default { pickImage };
