import { API_PATHS } from "@api/apiPaths";
import { httpClient } from "@api/httpClient";

/** @returns {Promise<import("@api/schema").PlacePage>} */
export const searchPlaces = async (params) => {
  const response = await httpClient.get(API_PATHS.places, { params });
  return response.data;
};

/** @returns {Promise<import("@api/schema").PlacePin[]>} */
export const listPlacePins = async (params) => {
  const response = await httpClient.get(API_PATHS.placePins, { params });
  return response.data;
};

/**
 * With `origin` (`{ lat, lng }`), the result includes `travel`.
 * @returns {Promise<import("@api/schema").PlaceDetail>}
 */
export const getPlace = async (placeId, origin) => {
  const response = await httpClient.get(API_PATHS.place(placeId), {
    params: origin,
  });
  return response.data;
};

/** @returns {Promise<import("@api/schema").PlaceSourceRead[]>} */
export const listPlaceSources = async () => {
  const response = await httpClient.get(API_PATHS.placeSources);
  return response.data;
};
