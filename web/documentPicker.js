import { chooseFile } from './fileInput';

const ACCEPT_BY_KIND = {
  resource: 'application/pdf,image/jpeg,image/png,image/heic,.heic',
  spreadsheet: '.csv,.xlsx',
};

function pickDocument(kind) {
  return chooseFile(ACCEPT_BY_KIND[kind]);
}

export default { pickDocument };
