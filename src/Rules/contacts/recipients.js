import { buildBccMailUrl, buildTextMessageUrl } from "../links/urls";
import { parseEmail } from "../values/email";
import { ADDRESS_KIND, EMAIL_KIND, PHONE_KIND } from "./detailKinds";

const MOBILE_LABEL = /mobil|cell|iphone/i;
const FAX_LABEL = /fax/i;

const findVoiceNumber = ({ phones }) =>
    phones.find(phone => !FAX_LABEL.test(phone.label))?.number;

const findTextNumber = contact =>
    contact.phones.find(phone => MOBILE_LABEL.test(phone.label))?.number ??
    findVoiceNumber(contact);

const findEmailAddress = ({ emails }) =>
    emails.find(email => !parseEmail(email.address).error)?.address;

/** The ways to write to many contacts at once. */
export const MESSAGE_CHANNELS = {
    email: {
        recipientName: "email address",
        findRecipient: findEmailAddress,
        buildUrl: buildBccMailUrl,
    },
    text: {
        recipientName: "phone number",
        findRecipient: findTextNumber,
        buildUrl: buildTextMessageUrl,
    },
};

/** The detail actions that apply to `contact`, each with its best `value`. */
export const listQuickActions = contact => {
    const [callAction, textAction] = PHONE_KIND.actions;
    const [address] = contact.addresses;
    return [
        { ...callAction, value: findVoiceNumber(contact) },
        { ...textAction, value: findTextNumber(contact) },
        { ...EMAIL_KIND.actions[0], value: findEmailAddress(contact) },
        {
            ...ADDRESS_KIND.actions[0],
            value: address && ADDRESS_KIND.formatValue(address),
        },
    ].filter(action => action.value);
};
