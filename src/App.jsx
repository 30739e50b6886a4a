import { QueryClientProvider } from "@tanstack/react-query";
import { useState } from "react";
import { StatusBar } from "react-native";
import {
    initialWindowMetrics,
    SafeAreaProvider,
} from "react-native-safe-area-context";
import { createAppServices } from "./Api/appServices";
import { createQueryClient } from "./Hooks/queryClient";
import { ServicesContext } from "./Hooks/useServices";
import Root from "./Routes/Root";

/** `services` is described in Services/interfaces.js. */
const App = ({ services: platformServices }) => {
    const [services] = useState(() => createAppServices(platformServices));
    const [queryClient] = useState(() => createQueryClient(services));
    return (
        <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                    <StatusBar barStyle="light-content" />
                    <Root />
                </SafeAreaProvider>
            </QueryClientProvider>
        </ServicesContext>
    );
};

export default App;
