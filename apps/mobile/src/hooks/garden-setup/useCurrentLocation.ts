import type { Coordinates } from '@plotling/contract';
import * as Location from 'expo-location';
import { useAppMutation } from '../useAppMutation';

async function readCoordinates(): Promise<Coordinates> {
  const { granted, status } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new Error(`location permission is ${status}`);

  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
  });
  return { lat: coords.latitude, lng: coords.longitude };
}

export function useCurrentLocation() {
  return useAppMutation({
    mutationFn: readCoordinates,
    invalidates: [],
    hasInlineError: true,
  });
}
