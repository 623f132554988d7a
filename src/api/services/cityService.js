import { API_PATHS } from "@api/apiPaths";
import { httpClient } from "@api/httpClient";

/** @typedef {import("@api/schema").CityRead} CityRead */

/** @returns {Promise<CityRead[]>} */
export const searchCities = async (query) => {
  const response = await httpClient.get(API_PATHS.cities, {
    params: { query },
  });
  return response.data;
};

/** @returns {Promise<CityRead[]>} */
export const listCoveredCities = async (center) => {
  const response = await httpClient.get(API_PATHS.coveredCities, {
    params: center,
  });
  return response.data;
};

/** @returns {Promise<CityRead>} */
export const getNearestCity = async (center) => {
  const response = await httpClient.get(API_PATHS.nearestCity, {
    params: center,
  });
  return response.data;
};
