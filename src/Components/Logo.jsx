import { Image } from "react-native";
import logoImage from "../../assets/logo.png";
import { createStylesHook } from "../Config/theme";

const Logo = () => {
    const styles = useStyles();
    return <Image source={logoImage} style={styles.logo} aria-hidden />;
};

export default Logo;

const useStyles = createStylesHook(() => ({
    logo: { width: 80, height: 80, alignSelf: "center" },
}));
