import type { Town } from '@plotling/contract';
import * as Location from 'expo-location';
import { useAppMutation } from '../useAppMutation';
import { fetchNearestTown } from '../../services/gardens';

/** The phone's exact position, under the name of its town. */
async function locatePhone(): Promise<Town> {
  const { granted, status } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new Error(`location permission is ${status}`);

  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
  });
  const position = { lat: coords.latitude, lng: coords.longitude };
  return { ...(await fetchNearestTown(position)), ...position };
}

export function useCurrentLocation() {
  return useAppMutation({
    mutationFn: locatePhone,
    invalidates: [],
    hasInlineError: true,
  });
}
