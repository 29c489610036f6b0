import type { Coordinates } from '@plotling/contract';
import { useMutation } from '@tanstack/react-query';
import * as Location from 'expo-location';

async function readCoordinates(): Promise<Coordinates> {
  const { granted, status } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new Error(`location permission is ${status}`);

  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
  });
  return { lat: coords.latitude, lng: coords.longitude };
}

export function useCurrentLocation() {
  return useMutation({
    mutationFn: readCoordinates,
    meta: { invalidates: [], hasInlineError: true },
  });
}
