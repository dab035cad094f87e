/** Builds and uploads images. Jest and Playwright share it. */
const { PNG } = require('pngjs');

const PLUM = [92, 36, 130, 255];

function createPng(width = 120, height = 80) {
  const png = new PNG({ width, height });
  png.data.fill(Buffer.from(PLUM));
  return PNG.sync.write(png);
}

async function uploadImage(actor, purpose = 'image') {
  const body = new FormData();
  body.append('file', new Blob([createPng()]), 'photo.png');
  const response = await fetch(
    `${process.env.TEST_API_URL}/media?purpose=${purpose}`,
    {
      method: 'POST',
      headers: { Authorization: `Bearer ${actor.token}` },
      body,
    }
  );
  return response.json();
}

module.exports = { createPng, uploadImage };
