import { useState } from "react";
import { Image, StyleSheet } from "react-native";
import { useServices } from "@hooks/useServices";

// Wikimedia Commons requires a User-Agent that identifies the app.
const REQUEST_HEADERS = { "User-Agent": "Roamlark" };

/** Fills its parent. If the download fails it renders nothing, so the cover below shows. */
const PlacePhoto = ({ photo, onError }) => {
  const { Blurhash } = useServices();
  const [failedUrl, setFailedUrl] = useState(null);

  const handleError = () => {
    setFailedUrl(photo.url);
    onError?.();
  };

  if (failedUrl === photo.url) {
    return null;
  }
  return (
    <>
      {Boolean(photo.blurhash) && (
        <Blurhash blurhash={photo.blurhash} style={StyleSheet.absoluteFill} />
      )}
      <Image
        aria-hidden
        source={{ uri: photo.url, headers: REQUEST_HEADERS }}
        resizeMethod="resize"
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
};

export default PlacePhoto;
