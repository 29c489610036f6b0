import { ListingFormScreen } from './ListingFormScreen';
import { ListingScreen } from './ListingScreen';
import { OwnListingsScreen } from './OwnListingsScreen';
import { ThreadListScreen } from './ThreadListScreen';
import { ThreadScreen } from './ThreadScreen';

export const nearbyRoutes = {
  Listing: ListingScreen,
  ListingForm: ListingFormScreen,
  OwnListings: OwnListingsScreen,
  Thread: ThreadScreen,
  ThreadList: ThreadListScreen,
};
