import {
    act,
    configure,
    fireEvent,
    screen,
} from "@testing-library/react-native";

configure({ asyncUtilTimeout: 30_000 });

// Longer than a dialog's fade, the last update that any action starts.
const IDLE_DELAY_MS = 50;
const IDLE_ROUND_COUNT = 5;

/** Lets queries, navigation and animations finish inside act(). */
export const waitUntilIdle = async () => {
    for (let round = 0; round < IDLE_ROUND_COUNT; round++) {
        await act(
            () => new Promise(resolve => setTimeout(resolve, IDLE_DELAY_MS)),
        );
    }
};

export const pressButton = async name => {
    fireEvent.press(await screen.findByRole("button", { name }));
    await waitUntilIdle();
};
