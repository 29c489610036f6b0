import { describe, expect, jest, test } from '@jest/globals';
import { MapView } from '@rnmapbox/maps';
import { fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { NativeModules } from 'react-native';
import { findText, openMenuItem, openTab, pressButton } from '../../../../test/native/actions';
import { network, openApp, server } from '../../../../test/native/app-suite';
import { createPhotoAsset, createVideoAsset, phone } from '../../../../test/native/phone';
import { addHolidayLink } from '../../../../test/support/holiday-fixtures';
import { MapboxView } from './MapboxView';

function listUploads() {
  return network.listRequests('POST /media').map(({ body }) => {
    const { uri, type } = body.localFiles.get('file');
    return { ...phone.mediaFiles.get(uri), type, takenAt: body.get('takenAt') };
  });
}

describe('camera and library', () => {
  async function scanPhoto(buttonName, assetOverrides) {
    phone.pickerAssets = [createPhotoAsset(assetOverrides)];
    await openApp(await server.createGardener());
    await pressButton('Scan');
    await pressButton(buttonName);
  }

  test('a camera photo is uploaded at 1024 px with the current time', async () => {
    await scanPhoto('Take a photo');

    await waitFor(() =>
      expect(listUploads()).toMatchObject([
        { width: 1024, height: 768, takenAt: expect.stringContaining('2027-06-10T08:') },
      ]),
    );
  });

  test('a refused camera leaves the library available', async () => {
    phone.promptAnswer = 'denied';
    await scanPhoto('Take a photo');
    await findText(/isn't allowed to use the camera/);

    await pressButton('Choose a photo');

    await waitFor(() => expect(listUploads()).toHaveLength(1));
  });

  test('a HEIC is uploaded as a JPEG with its capture date', async () => {
    const exif = { DateTimeOriginal: '2026:08:01 14:30:00', OffsetTimeOriginal: '+02:00' };

    await scanPhoto('Choose a photo', { mimeType: 'image/heic', exif });

    await waitFor(() =>
      expect(listUploads()).toMatchObject([
        { type: 'image/jpeg', takenAt: '2026-08-01T12:30:00.000Z' },
      ]),
    );
  });

  test('a PNG without EXIF data is uploaded as an undated PNG', async () => {
    await scanPhoto('Choose a photo', { mimeType: 'image/png' });

    await waitFor(() =>
      expect(listUploads()).toMatchObject([{ type: 'image/png', takenAt: null }]),
    );
  });

  test('a damaged photo is reported, and the photos after it are still added', async () => {
    phone.pickerAssets = [createPhotoAsset(), { uri: 'file:///damaged' }, createPhotoAsset()];
    await openApp(await server.createGardener());
    await openMenuItem('Studio');
    await pressButton(/^Reel/);

    await pressButton('Add from library');

    await waitFor(() => expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2));
    expect(await findText(/were left out/)).toBeOnTheScreen();
  });

  test('a 6 s recording is uploaded as 3 frames', async () => {
    phone.pickerAssets = [createVideoAsset(6)];
    await openApp(await server.createGardener());
    await pressButton('Film garden');

    await pressButton('Record a video');
    await findText('Add 1 plant');

    expect(listUploads()).toMatchObject(Array(3).fill({ type: 'image/jpeg', width: 1024 }));
  });
});

describe('gallery and share sheet', () => {
  /** The reply is replaced, since a real render takes ffmpeg several seconds. */
  async function openReadyReel() {
    const gardener = await server.createGardener();
    const jpeg = await server.createJpeg();
    const photos = await Promise.all([1, 2, 3].map(() => gardener.uploadPhoto(jpeg)));
    const reel = await gardener.post('/reels', {
      template: 'reel',
      photoIds: photos.map(({ id }) => id),
    });
    const video = { id: reel.id, url: photos[0].url, posterUrl: photos[0].url, durationSeconds: 8 };
    const readyReel = { ...reel, state: 'ready', video };
    network.stub('GET /reels', () => ({ data: { items: [readyReel], nextCursor: null } }));
    network.stub(`GET /reels/${reel.id}`, () => ({ data: readyReel }));
    await openApp(gardener);
    await openMenuItem('Studio');
    await pressButton(/Ready/);
  }

  test('a reel is saved to the gallery with write-only access', async () => {
    await openReadyReel();

    await pressButton('Save');
    await findText('Saved to your library');

    expect(phone.galleryUris).toEqual([expect.stringMatching(/^file:.*\.mp4$/)]);
    expect(phone.permissions).toEqual({ galleryWrite: 'granted' });
  });

  test('a reel can be shared after the gallery is refused', async () => {
    phone.promptAnswer = 'denied';
    await openReadyReel();
    await pressButton('Save');
    await findText(/isn't allowed to add to your library/);

    await pressButton('Share');

    await waitFor(() => expect(phone.sharedItems).toMatchObject([{ mimeType: 'video/mp4' }]));
  });

  test("the data export is downloaded with the session's token and shared", async () => {
    const downloadFile = jest.spyOn(File, 'downloadFileAsync');
    const gardener = await server.createGardener();
    await openApp(gardener);
    await openMenuItem('Settings');

    await pressButton('Export my data');

    await waitFor(() => expect(phone.sharedItems).toMatchObject([{ mimeType: 'application/zip' }]));
    expect(downloadFile).toHaveBeenCalledWith(`${server.apiUrl}/me/export`, expect.any(File), {
      headers: expect.objectContaining({ Authorization: `Bearer ${gardener.token}` }),
    });
  });

  test('the holiday link is shared as text', async () => {
    const gardener = await server.createGardener();
    const link = await addHolidayLink(gardener);
    await openApp(gardener);
    await openMenuItem('Settings');
    await pressButton(/^Holiday link/);

    await pressButton('Share link');

    await waitFor(() => expect(phone.sharedItems).toEqual([{ message: link.url }]));
  });
});

describe('Mapbox', () => {
  const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule;
  const HOBART = { lat: -42.88, lng: 147.33 };

  async function openMap(mapboxToken) {
    network.stub('GET /map/config', () => ({ data: { mapboxToken } }));
    await server.query('DELETE FROM posts');
    const owner = await server.createGardener({
      ...HOBART,
      name: 'Rose yard',
      visibility: 'public',
      showOnMap: true,
    });
    await owner.put('/me/community-rules');
    await owner.post('/posts', { kind: 'bloom', text: 'First rose' });
    await openApp(await server.createGardener(HOBART));
    await openTab('Map');
  }

  // This runs first, because the view remembers the call for the life of the process.
  test('telemetry is turned off once, however often the view mounts', async () => {
    const props = { accessToken: 'pk.test', targetCamera: HOBART, home: HOBART, markers: [] };

    await renderAsync(<MapboxView key="first" {...props} />);
    await screen.rerenderAsync(<MapboxView key="second" {...props} />);

    expect(setTelemetryEnabled.mock.calls).toEqual([[false]]);
  });

  test("draws a pin with the server's token, and a tap opens its card", async () => {
    await openMap('pk.test');
    const mapView = await waitFor(() => screen.UNSAFE_getByType(MapView));
    const layout = { width: 390, height: 844 };
    await fireEventAsync(mapView.children[0], 'layout', { nativeEvent: { layout } });
    const source = mapView.find(
      ({ type, props }) => type === 'RNMBXShapeSource' && props.id === 'markers',
    );
    const listFeatures = () => JSON.parse(source.props.shape).features;
    await waitFor(() =>
      expect(listFeatures()).toMatchObject([
        { geometry: { coordinates: [147.33, -42.88] }, properties: { image: 'bloom' } },
      ]),
    );

    const payload = JSON.stringify({ features: listFeatures() });
    await fireEventAsync(source, 'mapboxShapeSourcePress', { nativeEvent: { payload } });

    expect(await findText('First rose')).toBeOnTheScreen();
    expect(setAccessToken).toHaveBeenCalledWith('pk.test');
  });

  test('is replaced by a list when the server has no token', async () => {
    await openMap(null);

    expect(await findText('First rose')).toBeOnTheScreen();
    expect(setAccessToken).not.toHaveBeenCalled();
  });
});
