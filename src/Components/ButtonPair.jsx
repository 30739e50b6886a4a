import { Children } from "react";
import Column from "./Column";
import Row from "./Row";

/** Lays out its buttons side by side at equal width. */
const ButtonPair = ({ style, children }) => (
    <Row style={style}>
        {Children.map(
            children,
            child => child && <Column isFlexible>{child}</Column>,
        )}
    </Row>
);

export default ButtonPair;
