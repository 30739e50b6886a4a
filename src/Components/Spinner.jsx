import { ActivityIndicator } from "react-native";
import { useColors } from "../Config/theme";

const Spinner = ({ color = "link", size }) => {
    const colors = useColors();
    return (
        <ActivityIndicator
            aria-label="Loading"
            color={colors[color]}
            size={size}
        />
    );
};

export default Spinner;
