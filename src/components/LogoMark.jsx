import { useTheme } from "@hooks/useTheme";
import Illustration from "./Illustration";

const LogoMark = ({ size }) => {
  const { isDark } = useTheme();
  return (
    <Illustration name={isDark ? "logo-mark-dark" : "logo-mark"} width={size} />
  );
};

export default LogoMark;
