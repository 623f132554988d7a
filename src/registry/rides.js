export const apiPaths = {
  ride: (rideId) => `/rides/${rideId}`,
  rideBooking: (rideId) => `/rides/${rideId}/booking`,
  rideCancellation: (rideId) => `/rides/${rideId}/cancellation`,
  rideDrivers: (rideId) => `/rides/${rideId}/drivers`,
  rideLocations: (rideId) => `/rides/${rideId}/locations`,
};

export const queryKeys = {
  ride: (rideId) => ["rides", rideId],
  rideDrivers: (rideId) => ["rides", rideId, "drivers"],
  rideLocations: (rideId, query) => ["rides", rideId, "locations", query],
};

export const routeNames = {};
