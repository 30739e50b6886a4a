import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "react-native";
import {
    initialWindowMetrics,
    SafeAreaProvider,
} from "react-native-safe-area-context";
import { createAppServices } from "./Api/appServices";
import { ColorsContext, useSystemColors } from "./Config/theme";
import { createQueryClient } from "./Hooks/queryClient";
import { ServicesContext } from "./Hooks/useServices";
import Root from "./Routes/Root";

// Android can recreate its activity, and so remount App, while JavaScript and
// a running import live on.
const instancesByServices = new WeakMap();

const getAppInstance = platformServices => {
    if (!instancesByServices.has(platformServices)) {
        const services = createAppServices(platformServices);
        instancesByServices.set(platformServices, {
            services,
            queryClient: createQueryClient(services),
        });
    }
    return instancesByServices.get(platformServices);
};

/** `services` is described in Services/interfaces.js. */
const App = ({ services: platformServices }) => {
    const { services, queryClient } = getAppInstance(platformServices);
    const colors = useSystemColors();
    return (
        <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                    <StatusBar barStyle="light-content" />
                    <ColorsContext value={colors}>
                        <Root />
                    </ColorsContext>
                </SafeAreaProvider>
            </QueryClientProvider>
        </ServicesContext>
    );
};

export default App;
