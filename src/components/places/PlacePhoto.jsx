import { useState } from "react";
import { Image, StyleSheet } from "react-native";
import { useServices } from "@hooks/useServices";

/** Fills its parent. If the download fails it renders nothing, so the cover below shows. */
const PlacePhoto = ({ photo }) => {
  const { Blurhash } = useServices();
  const [failedUrl, setFailedUrl] = useState(null);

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
        source={{ uri: photo.url }}
        resizeMethod="resize"
        onError={() => setFailedUrl(photo.url)}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
};

export default PlacePhoto;
