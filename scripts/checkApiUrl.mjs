// Run by the Gradle and Xcode release builds: node scripts/checkApiUrl.mjs <path of app.json>

import { readFileSync } from 'node:fs';

const configPath = process.argv[2];
const { apiUrl } = JSON.parse(readFileSync(configPath, 'utf8'));

if (!/^https:\/\/\S*[^\s/]$/.test(apiUrl)) {
  console.error(
    `error: apiUrl in ${configPath} is ${JSON.stringify(apiUrl)}. A release build needs the ` +
      "server's HTTPS address without a trailing slash, such as https://rostrum.example.org."
  );
  process.exitCode = 1;
}
