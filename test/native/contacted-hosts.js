import { expect } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { addPlant } from '../support/garden-fixtures';
import { findText, openTab, pressButton } from './actions';
import { network, openApp, server, setOffline } from './app-suite';
import { createPhotoAsset, phone } from './phone';
import { signInThroughBrowser } from './sign-in';

/** Records the requests that libraries make outside the API client. None of them is sent. */
function recordLibraryRequests() {
  const urls = [];
  globalThis.fetch = (input) => new Promise(() => urls.push(input.url ?? String(input)));
  globalThis.XMLHttpRequest = class {
    open = (_method, url) => urls.push(url);
    setRequestHeader() {}
    send() {}
  };
  return urls;
}

/** Signs in, uploads a photo, reconnects and opens each tab. Returns every host that was addressed. */
export async function listContactedHosts() {
  const libraryUrls = recordLibraryRequests();
  const gardener = await server.createGardener();
  await addPlant(gardener);
  phone.permissions.notifications = 'granted';
  phone.pickerAssets = [createPhotoAsset()];

  await openApp(null);
  const signInTab = await signInThroughBrowser(gardener);
  await pressButton(/^Test plant, /);
  await pressButton('Add photo');
  await pressButton('Take a photo');
  await findText('Photo added.');
  const imageUrls = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source?.uri);
  await pressButton('Back');
  await setOffline(true);
  await setOffline(false);
  for (const name of ['Plants', 'Agenda', 'Community', 'Map']) await openTab(name);
  await waitFor(() => expect(network.listRequests('GET /map/previews')).not.toEqual([]));

  const urls = [
    signInTab.url,
    ...network.requests.map(({ url }) => url),
    ...network.socketUrls,
    ...libraryUrls,
    ...imageUrls,
  ];
  return [...new Set(urls.filter((url) => /^(http|ws)/.test(url)).map((url) => new URL(url).host))];
}
