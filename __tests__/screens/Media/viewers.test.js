import { Image } from 'react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  navigationRef,
  openScreen,
} from '../../../src/navigation/navigationRef';
import { pressControl, renderApp } from '../../support/renderApp';
import { createAccount, createChapter } from '../../support/testApi';

let member;

async function renderScreen(name, params) {
  const services = await renderApp({ actor: member, path: 'notifications' });
  act(() => openScreen(name, params));
  return services;
}

beforeAll(async () => {
  member = await createAccount(await createChapter());
});

describe('the image viewer', () => {
  const params = { url: '/media/1?signature=a' };

  beforeEach(() => {
    jest
      .spyOn(Image, 'getSize')
      .mockImplementation((uri, onSuccess) => onSuccess(400, 200));
  });

  test('shares the image as a JPEG file', async () => {
    const { apiUrl, files } = await renderScreen('ImageViewer', params);

    await pressControl('Share image');

    expect(files.shareFile).toHaveBeenCalledWith({
      url: apiUrl + params.url,
      name: 'Rostrum photo.jpg',
      mimeType: 'image/jpeg',
    });
  });

  test('shows a failed download', async () => {
    const { files } = await renderScreen('ImageViewer', params);
    files.saveFile.mockRejectedValue(
      new Error('The download returned status 404')
    );

    await pressControl('Save image');

    expect(await screen.findByText(/Couldn’t get the file/)).toBeOnTheScreen();
  });

  test('loads the image again after a failure', async () => {
    Image.getSize.mockImplementation((uri, onSuccess, onFailure) =>
      onFailure()
    );
    await renderScreen('ImageViewer', params);
    const retryButton = await screen.findByRole('button', {
      name: 'Try again',
    });
    Image.getSize.mockImplementation((uri, onSuccess) => onSuccess(400, 200));

    fireEvent.press(retryButton);

    expect(await screen.findByLabelText('Image')).toBeOnTheScreen();
  });
});

describe('the in-app browser', () => {
  const params = { url: 'https://www.votes.example/guide' };

  test.each([
    ['https://votes.example/', true],
    ['file:///data/session', false],
    ['intent://scan/#Intent;end', false],
  ])('decides that a request for %s is allowed: %s', async (url, isAllowed) => {
    await renderScreen('WebPage', params);

    const webView = await screen.findByTestId('web-view');

    expect(webView.props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
  });

  test.each([
    ['https://votes.example/map', 'https://votes.example/map'],
    ['intent://scan/#Intent;end', params.url],
  ])('after a new window for %s shows %s', async (targetUrl, expectedUrl) => {
    await renderScreen('WebPage', params);

    fireEvent(await screen.findByTestId('web-view'), 'openWindow', {
      nativeEvent: { targetUrl },
    });

    expect(navigationRef.getCurrentRoute().params.url).toBe(expectedUrl);
  });

  test('cannot be opened by a link', async () => {
    await renderApp({
      actor: member,
      path: `WebPage?url=${encodeURIComponent(params.url)}`,
    });

    expect(navigationRef.getCurrentRoute().name).toBe('Home');
  });

  test('shows the real host after a navigation', async () => {
    await renderScreen('WebPage', params);

    fireEvent(await screen.findByTestId('web-view'), 'navigationStateChange', {
      url: 'https://votes.example@other.example/',
      title: 'Sign in',
    });

    expect(screen.getByText('other.example')).toBeOnTheScreen();
  });

  test('opens the page in the system browser', async () => {
    const { browser } = await renderScreen('WebPage', params);

    await pressControl('Options');
    await pressControl('Open in browser');

    await waitFor(() =>
      expect(browser.openExternally).toHaveBeenCalledWith(params.url)
    );
  });
});
