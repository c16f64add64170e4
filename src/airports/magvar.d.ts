declare module 'magvar' {
  /** Returns the east-positive declination in degrees. `decimalYear` defaults to the present. */
  export function magvar(
    latitudeDeg: number,
    longitudeDeg: number,
    altitudeKm?: number,
    decimalYear?: number,
  ): number;
}
