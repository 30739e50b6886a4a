import { Linking } from "react-native";

// A rejection's message holds the whole URL, so it is neither shown nor logged.
export const links = {
    open: async url => {
        try {
            if (!(await Linking.canOpenURL(url))) {
                return false;
            }
            await Linking.openURL(url);
            return true;
        } catch {
            return false;
        }
    },
    openSettings: () =>
        Linking.openSettings().then(
            () => true,
            () => false,
        ),
};
