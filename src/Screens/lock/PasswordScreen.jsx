import { useState } from "react";
import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ErrorText from "../../Components/ErrorText";
import ScreenFrame from "../../Components/ScreenFrame";
import ScrollBody from "../../Components/ScrollBody";
import TextField from "../../Components/TextField";
import { usePasswordChange } from "../../Hooks/usePassword";
import { validateNewPassword } from "../../Rules/lock/lock";

const MODES = {
    set: { title: "Set password", asksNew: true },
    change: { title: "Change password", asksCurrent: true, asksNew: true },
    remove: { title: "Remove password", asksCurrent: true },
};

const NEW_PASSWORD_LABELS = {
    newPassword: "New password",
    repeatedPassword: "Repeat password",
};

const NO_RECOVERY_WARNING =
    "There is no recovery. A forgotten password can only be cleared by reinstalling Kithfolio, which erases your data.";
const REMOVAL_WARNING =
    "Anyone who holds this phone will be able to open your address book.";

const PasswordScreen = ({ navigation, route }) => {
    const { title, asksCurrent, asksNew } = MODES[route.params.mode];
    const [inputs, setInputs] = useState({
        newPassword: "",
        repeatedPassword: "",
    });
    const [errors, setErrors] = useState({});
    const attempt = usePasswordChange();

    const handleChange = (name, text) => {
        setInputs({ ...inputs, [name]: text });
        setErrors({});
    };

    const findErrors = () => {
        if (asksCurrent && attempt.inputProps.value === "") {
            return { password: "Enter your current password." };
        }
        return asksNew
            ? validateNewPassword(inputs.newPassword, inputs.repeatedPassword)
            : {};
    };

    const handleSubmit = () => {
        const newErrors = findErrors();
        setErrors(newErrors);
        if (Object.keys(newErrors).length === 0) {
            attempt.submit(
                { newPassword: asksNew ? inputs.newPassword : null },
                () => navigation.popTo("Options"),
            );
        }
    };

    return (
        <ScreenFrame
            title={title}
            footer={
                <Button
                    label={title}
                    disabled={attempt.isLockedOut}
                    onPress={handleSubmit}
                />
            }
            onBack={navigation.goBack}
        >
            <ScrollBody>
                <Banner
                    isWarning
                    message={asksNew ? NO_RECOVERY_WARNING : REMOVAL_WARNING}
                />
                <Card>
                    {asksCurrent && (
                        <TextField
                            label="Current password"
                            error={
                                attempt.error ??
                                (attempt.inputProps.value
                                    ? undefined
                                    : errors.password)
                            }
                            {...attempt.inputProps}
                        />
                    )}
                    {asksNew &&
                        Object.entries(NEW_PASSWORD_LABELS).map(
                            ([name, label]) => (
                                <TextField
                                    key={name}
                                    label={label}
                                    inputType="password"
                                    value={inputs[name]}
                                    error={errors[name]}
                                    onChangeText={text =>
                                        handleChange(name, text)
                                    }
                                />
                            ),
                        )}
                    {!asksCurrent && <ErrorText message={attempt.error} />}
                </Card>
            </ScrollBody>
        </ScreenFrame>
    );
};

export default PasswordScreen;
