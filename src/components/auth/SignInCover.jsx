import { StyleSheet } from "react-native";
import Cover from "@components/Cover";

const SignInCover = () => (
  <Cover scene="destination-coast" palette="dawn" style={styles.cover} />
);

export default SignInCover;

const styles = StyleSheet.create({ cover: { flex: 1 } });
