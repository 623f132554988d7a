import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { fixedColors } from "@assets/colors";
import ErrorState from "@components/ErrorState";
import LoadingIndicator from "@components/LoadingIndicator";
import SkeletonRows from "@components/SkeletonRows";
import { useServices } from "@hooks/useServices";

const LOAD_ERROR = { code: "payment_page_failed" };

/** A page of the payment processor or of the user's bank. */
const HostedPage = ({ url, label, onMessage }) => {
  const { WebView } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const reloadPage = () => {
    setIsLoaded(false);
    setHasFailed(false);
  };

  if (hasFailed) {
    return <ErrorState error={LOAD_ERROR} onRetry={reloadPage} />;
  }
  return (
    <View style={styles.container}>
      <WebView
        aria-label={label}
        source={{ uri: url }}
        onMessage={onMessage}
        onLoadEnd={() => setIsLoaded(true)}
        onError={() => setHasFailed(true)}
        onHttpError={() => setHasFailed(true)}
        style={styles.page}
      />
      {!isLoaded && (
        <LoadingIndicator style={StyleSheet.absoluteFill}>
          <SkeletonRows rowCount={3} />
        </LoadingIndicator>
      )}
    </View>
  );
};

export default HostedPage;

const styles = StyleSheet.create({
  container: { flex: 1 },
  page: { backgroundColor: fixedColors.transparent },
});
