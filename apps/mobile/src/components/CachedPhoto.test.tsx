import { expect, test } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEventAsync, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { CachedPhoto } from './CachedPhoto';
import { Icon } from './Icon';

const PHOTO = { id: 'photo-1', url: 'https://api.plotling.test/media/photo-1?expires=1' };

async function renderFailedPhoto() {
  onlineManager.setOnline(false);
  render(<CachedPhoto photo={PHOTO} label="Fern" />);
  await fireEventAsync(screen.UNSAFE_getByType(Image), 'error');
}

test('caches a photo on disk under its id, independent of its expiring URL', () => {
  render(<CachedPhoto photo={PHOTO} label="Fern" />);

  expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
    cachePolicy: 'memory-disk',
    source: { cacheKey: 'photo-1-full' },
  });
});

test('shows an icon for a photo that fails to load', async () => {
  await renderFailedPhoto();

  expect(screen.UNSAFE_getByType(Icon).props.name).toBe('image-outline');
});

test('loads a failed photo again when the connection returns', async () => {
  await renderFailedPhoto();

  act(() => onlineManager.setOnline(true));

  expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(PHOTO.url);
});
