import { API_PATHS } from "@api/apiPaths";
import { httpClient } from "@api/httpClient";

/** @typedef {import("@api/schema").RideRead} RideRead */

/** @returns {Promise<RideRead>} */
export const getRide = async (rideId) => {
  const response = await httpClient.get(API_PATHS.ride(rideId));
  return response.data;
};

/**
 * @param {import("@api/schema").RideUpdate} changes
 * @returns {Promise<RideRead>}
 */
export const updateRide = async (rideId, changes) => {
  const response = await httpClient.put(API_PATHS.ride(rideId), changes);
  return response.data;
};

/** @returns {Promise<RideRead>} */
export const bookRide = async (rideId, driverId) => {
  const response = await httpClient.post(API_PATHS.rideBooking(rideId), {
    driverId,
  });
  return response.data;
};

/** @returns {Promise<RideRead>} */
export const cancelRide = async (rideId) => {
  const response = await httpClient.post(API_PATHS.rideCancellation(rideId));
  return response.data;
};

/** @returns {Promise<import("@api/schema").RideDriverRead[]>} */
export const listRideDrivers = async (rideId) => {
  const response = await httpClient.get(API_PATHS.rideDrivers(rideId));
  return response.data;
};

/** @returns {Promise<import("@api/schema").RideLocationOption[]>} */
export const listRideLocations = async (rideId, query) => {
  const response = await httpClient.get(API_PATHS.rideLocations(rideId), {
    params: { query },
  });
  return response.data;
};
