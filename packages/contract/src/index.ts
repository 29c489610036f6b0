export * from './care-sheet';
