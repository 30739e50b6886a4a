// Import first in a test that renders screens: Jest has no layout of its own.
import "@shopify/flash-list/jestSetup";
import { NativeModules } from "react-native";

export const WINDOW_METRICS = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

NativeModules.RNCSafeAreaContext = {
    getConstants: () => ({ initialWindowMetrics: WINDOW_METRICS }),
};
