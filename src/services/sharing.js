import Share from "react-native-share";

const encodeBase64 = (text) =>
  btoa(
    Array.from(new TextEncoder().encode(text), (byte) =>
      String.fromCharCode(byte),
    ).join(""),
  );

export const sharing = {
  shareLink: ({ message, url }) =>
    Share.open({ message, url, failOnCancel: false }),
  /** Shares `text` as a file. `baseName` has no extension; the library derives it from `mimeType`. */
  shareTextFile: ({ baseName, mimeType, text }) =>
    Share.open({
      url: `data:${mimeType};base64,${encodeBase64(text)}`,
      filename: baseName,
      type: mimeType,
      useInternalStorage: true,
      failOnCancel: false,
    }),
};
