import uuid from "react-native-uuid";

/** Returns a UUID that makes a create request safe to replay. It is not a secret. */
export const createId = () => uuid.v4();
