// Writes the licenses of the app's dependencies, which the About screen lists.
import { readFileSync, writeFileSync } from 'node:fs';

const FONTS = [
  { name: 'Bricolage Grotesque', license: 'OFL-1.1' },
  { name: 'Figtree', license: 'OFL-1.1' },
];

function readPackage(directory) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

const packages = Object.keys(readPackage('.').dependencies).map((name) => ({
  name,
  license: readPackage(`node_modules/${name}`).license,
}));
writeFileSync(
  'src/constants/licenses.gen.json',
  `${JSON.stringify([...FONTS, ...packages], null, 2)}\n`
);
