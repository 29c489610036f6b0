const MM_PER_INCH = 25.4;

export function convertToFahrenheit(celsius: number): number {
  return celsius * 1.8 + 32;
}

export function convertToInches(millimeters: number): number {
  return millimeters / MM_PER_INCH;
}
