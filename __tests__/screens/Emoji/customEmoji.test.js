import { screen, waitFor } from '@testing-library/react-native';
import { createPickedFile } from '../../support/fakes/pickedFile';
import {
  fillField,
  pressControl,
  renderApp,
  waitForAbsence,
} from '../../support/renderApp';
import {
  createAccount,
  createChapter,
  createUniqueName,
} from '../../support/testApi';
import { uploadImage } from '../../support/uploads';

let officer;

function createShortcode() {
  return createUniqueName('a').replace(' ', '_');
}

async function openForm(pickedFile = createPickedFile()) {
  const services = await renderApp({ actor: officer, path: 'emoji/new' });
  services.imagePicker.pickImage.mockResolvedValue(pickedFile);
  return services;
}

async function uploadPickedImage() {
  await pressControl('Choose Image');
  await screen.findByRole('button', { name: 'Change Image' });
  await waitFor(() =>
    expect(screen.queryByLabelText('Uploading')).not.toBeOnTheScreen()
  );
}

beforeAll(async () => {
  officer = await createAccount(await createChapter(), {
    role: 'state_officer',
  });
});

test('a state officer adds an emoji, typed with colons and capitals', async () => {
  const shortcode = createShortcode();
  await openForm();

  await uploadPickedImage();
  await fillField('Shortcode', `:${shortcode.toUpperCase()}:`);
  await pressControl('Save emoji');

  expect(await screen.findByText(`Added :${shortcode}:`)).toBeOnTheScreen();
});

test('a shortcode in use is refused beside its field', async () => {
  await openForm();

  await uploadPickedImage();
  await fillField('Shortcode', 'rostrum');
  await pressControl('Save emoji');

  expect(
    await screen.findByText('Another emoji already has this shortcode.')
  ).toBeOnTheScreen();
});

test('a state officer deletes an emoji', async () => {
  const shortcode = createShortcode();
  const { id: imageId } = await uploadImage(officer, 'emoji');
  await officer.call('POST', '/emoji', { shortcode, imageId });
  await renderApp({ actor: officer, path: 'emoji' });

  await pressControl(`Delete :${shortcode}:`);
  await pressControl('Delete');

  await waitForAbsence(`:${shortcode}:`);
});

describe('the image field', () => {
  test('explains a 415 response', async () => {
    await openForm(createPickedFile({ content: 'GIF89a' }));

    await pressControl('Choose Image');

    expect(
      await screen.findByText(/isn’t a JPG, PNG or HEIC image/)
    ).toBeOnTheScreen();
  });

  test('refuses an oversized image without sending it', async () => {
    const { uploader } = await openForm({
      ...createPickedFile(),
      sizeBytes: 10 * 1024 * 1024 + 1,
    });

    await pressControl('Choose Image');

    expect(await screen.findByText(/is over 10 MB/)).toBeOnTheScreen();
    expect(uploader.postFile).not.toHaveBeenCalled();
  });

  test('shows the progress of an upload', async () => {
    const { uploader } = await openForm();
    uploader.postFile.mockImplementation(
      ({ onProgress }) => new Promise(() => onProgress(0.4))
    );

    await pressControl('Choose Image');

    expect(await screen.findByLabelText('Uploading')).toHaveAccessibilityValue({
      now: 40,
    });
  });

  test('holds back the form while it uploads', async () => {
    const { uploader } = await openForm();
    uploader.postFile.mockReturnValue(new Promise(() => {}));
    await pressControl('Choose Image');
    await screen.findByLabelText('Uploading');

    await pressControl('Save emoji');

    expect(await screen.findByText(/Still uploading/)).toBeOnTheScreen();
  });

  test('aborts the upload when the image is removed', async () => {
    const { uploader } = await openForm();
    uploader.postFile.mockReturnValue(new Promise(() => {}));
    await pressControl('Choose Image');

    await pressControl('Remove Image');

    expect(uploader.postFile.mock.lastCall[0].signal.aborted).toBe(true);
  });

  test('retries an upload that failed offline', async () => {
    const { uploader } = await openForm();
    uploader.postFile.mockRejectedValueOnce(
      new Error('Network request failed')
    );
    await pressControl('Choose Image');

    await pressControl('Retry');

    await waitFor(() => expect(uploader.postFile).toHaveBeenCalledTimes(2));
    expect((await uploader.postFile.mock.results[1].value).status).toBe(201);
  });

  test('says how to allow photo access after a denial', async () => {
    const { imagePicker } = await openForm();
    imagePicker.pickImage.mockRejectedValue({ code: 'photos_denied' });

    await pressControl('Choose Image');

    expect(await screen.findByText(/Allow photo access/)).toBeOnTheScreen();
  });
});
