import { StyleSheet } from "react-native";
import { contentColumn, sizes, spacing } from "@assets/tokens";
import FormLayout from "./FormLayout";
import Screen from "./Screen";

const FormScreen = ({ footer, children, ...screenProps }) => (
  <Screen hasBackButton headerStyle={styles.column} {...screenProps}>
    <FormLayout
      footer={footer}
      contentStyle={[styles.content, styles.column]}
      footerStyle={styles.column}
    >
      {children}
    </FormLayout>
  </Screen>
);

export default FormScreen;

const styles = StyleSheet.create({
  content: { ...contentColumn, gap: spacing.lg, paddingTop: spacing.sm },
  column: { maxWidth: sizes.dialogWidth },
});
