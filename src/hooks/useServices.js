import { useContext } from "react";
import { ServicesContext } from "@context/ServicesContext";

/** Returns the device adapters that the entry point handed to `App`. */
export const useServices = () => useContext(ServicesContext);
