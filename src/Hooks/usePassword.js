import { useEffect, useState } from "react";
import { changePassword, endLockout, verifyPassword } from "../Api/lock";
import { getLockoutRemainingMs } from "../Rules/lock/lock";
import { formatCount } from "../Rules/text/format";
import { useSessionStore } from "../stores/sessionStore";
import { useAction } from "./useAction";
import { useServices } from "./useServices";

const TICK_MS = 250;

/** The seconds left of the lockout, by the clock or by ticks if that is less. */
const useLockoutSeconds = () => {
    const services = useServices();
    const lockedUntil = useSessionStore(state => state.lockedUntil);
    const [seconds, setSeconds] = useState(0);

    useEffect(() => {
        if (!lockedUntil) {
            return undefined;
        }
        let remainingMs = Infinity;
        const countDown = async () => {
            remainingMs = Math.min(
                remainingMs - TICK_MS,
                getLockoutRemainingMs(lockedUntil, services.clock.now()),
            );
            setSeconds(Math.max(0, Math.ceil(remainingMs / 1000)));
            if (remainingMs <= 0) {
                clearInterval(timer);
                useSessionStore.setState({ lockedUntil: null });
                // If this write fails, the stored time expires by the clock.
                await endLockout(services).catch(() => {});
            }
        };
        const timer = setInterval(countDown, TICK_MS);
        countDown();
        return () => clearInterval(timer);
    }, [lockedUntil, services]);

    return seconds;
};

/** State for an input of the current password, which `action` checks. */
const usePasswordAttempt = action => {
    const [password, setPassword] = useState("");
    const [isRejected, setIsRejected] = useState(false);
    const lockoutSeconds = useLockoutSeconds();
    const attempt = useAction(
        async (services, input) => {
            const { isAccepted, status } = await action(services, input);
            useSessionStore.setState(status);
            return isAccepted;
        },
        { isErrorInline: true },
    );

    const getError = () => {
        if (lockoutSeconds > 0) {
            return `Too many attempts. Try again in ${formatCount(lockoutSeconds, "second")}.`;
        }
        return (
            attempt.errorMessage ??
            (isRejected ? "Incorrect password" : undefined)
        );
    };

    return {
        error: getError(),
        isLockedOut: lockoutSeconds > 0,
        inputProps: {
            inputType: "password",
            value: password,
            editable: lockoutSeconds === 0,
            "aria-disabled": lockoutSeconds > 0,
            onChangeText: text => {
                setPassword(text);
                setIsRejected(false);
            },
        },
        submit: (input, onAccepted) =>
            attempt.run({ ...input, password }, isAccepted => {
                setPassword("");
                setIsRejected(
                    !isAccepted && !useSessionStore.getState().lockedUntil,
                );
                if (isAccepted) {
                    onAccepted();
                }
            }),
    };
};

export const useUnlockAttempt = () => usePasswordAttempt(verifyPassword);

export const usePasswordChange = () => usePasswordAttempt(changePassword);
