import { useTranslation } from "react-i18next";
import Banner from "@components/Banner";
import Note from "@components/Note";
import { useEsimCapabilities } from "@hooks/useEsimCapabilities";

const DeviceSupportNote = () => {
  const { t } = useTranslation();
  const { support } = useEsimCapabilities();
  const text = t(`esims.support.${support}`);

  return support === "unsupported" ? (
    <Banner tone="warning" message={text} />
  ) : (
    <Note tone={support === "supported" ? "success" : "muted"} text={text} />
  );
};

export default DeviceSupportNote;
