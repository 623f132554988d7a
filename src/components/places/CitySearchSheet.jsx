import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import BottomSheet from "@components/BottomSheet";
import SearchField from "@components/SearchField";
import CityResults from "./CityResults";

const CitySearchSheet = ({ title, onSelect, onClose }) => {
  const { t } = useTranslation();
  const [text, setText] = useState("");

  const selectCity = (city) => {
    onSelect(city);
    onClose();
  };

  return (
    <BottomSheet
      title={title ?? t("places.citySearch.title")}
      isFullHeight
      onClose={onClose}
    >
      <SearchField
        autoFocus
        placeholder={t("places.citySearch.placeholder")}
        value={text}
        onChangeText={setText}
      />
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      >
        <CityResults text={text} onSelect={selectCity} />
      </ScrollView>
    </BottomSheet>
  );
};

export default CitySearchSheet;
