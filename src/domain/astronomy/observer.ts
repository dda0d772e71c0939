/** A point on the Earth: geodetic latitude, and longitude positive east. */
export interface Observer {
  latitudeDeg: number;
  longitudeDeg: number;
  elevationM: number;
}
