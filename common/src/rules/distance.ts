const EARTH_RADIUS_M = 6_371_008.8;

export interface Position {
  lat: number;
  lng: number;
}

/** The haversine distance, in whole metres. */
export function distanceBetweenM(from: Position, to: Position): number {
  const radians = (degrees: number): number => (degrees * Math.PI) / 180;
  const chord =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return Math.round(
    2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord))),
  );
}
