import { expect, test } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { CachedPhoto } from './CachedPhoto';

test('caches a photo on disk under its id, independent of its expiring URL', () => {
  const photo = { id: 'photo-1', url: 'https://api.plotling.test/media/photo-1?expires=1' };

  const view = render(<CachedPhoto photo={photo} label="Fern" />);

  expect(view.UNSAFE_getByType(Image).props).toMatchObject({
    cachePolicy: 'memory-disk',
    source: { cacheKey: 'photo-1-full' },
  });
});
