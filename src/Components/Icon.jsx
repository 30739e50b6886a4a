import { Feather } from "@react-native-vector-icons/feather/static";
import { useColors } from "../Config/theme";

const Icon = ({ name, size = 20, color = "muted" }) => {
    const colors = useColors();
    return (
        <Feather name={name} size={size} color={colors[color]} aria-hidden />
    );
};

export default Icon;
