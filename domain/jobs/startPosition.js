const EARTH_RADIUS = 6_371_000;
const FARTHEST_START = 500;
const SAME_SPOT = 50;

const radians = (degrees) => (degrees * Math.PI) / 180;
const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;

const metresBetween = (a, b) => {
  const narrowing = Math.cos(radians(a.lat)) * Math.cos(radians(b.lat));
  const share = haversine(b.lat - a.lat) + narrowing * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS * Math.asin(Math.sqrt(Math.min(share, 1)));
};

export const startPositionOf = ({ start_lat: lat, start_lng: lng }) =>
  lat === null ? null : { lat, lng };

/** In metres, or null unless both the start and the site have a position. */
export const startDistanceOf = (order, site) => {
  const start = startPositionOf(order);
  return start && site && site.lat !== null ? metresBetween(start, site) : null;
};

/** Even if the fix was as wrong as it says that it may be. */
export const wasStartedFarAway = (order, site) =>
  startDistanceOf(order, site) - (order.start_accuracy ?? 0) > FARTHEST_START;

/** A fix that is vaguer than the flag's own limit would have good starts flagged. */
export const canStandForSite = (order, site) =>
  Boolean(site && startPositionOf(order)) &&
  (order.start_accuracy ?? 0) <= FARTHEST_START &&
  (startDistanceOf(order, site) ?? Infinity) > SAME_SPOT;
