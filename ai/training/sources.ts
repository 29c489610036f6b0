/** The public sets that state a license for their photos which allows commercial use. */
export const LICENSED_SOURCES = new Set(['lathort', 'plantdoc', 'tf-flowers', 'vegann']);

/**
 * No choice of features, penalties or calibration may depend on the results for these sources, so
 * that their figures are unbiased. They are every second source by number of evaluable photos.
 */
export const TEST_SOURCES = new Set([
  'agricultural-crops',
  'cucumber-field',
  'five-flowers',
  'four-houseplants',
  'garden-cultivars',
  'lathort',
  'medicinal-leaves',
  'oxford102',
  'plantnet',
  'vegann',
  'vegetable-images',
]);

export const isFromTestSource = ({ source }: { source: string }) => TEST_SOURCES.has(source);
