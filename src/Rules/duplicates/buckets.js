import { appendToGroup } from "../../Utils/arrays";
import { forEachInSlices } from "../../Utils/scheduling";
import {
    getDetailKey,
    getExtension,
    getSignificantDigits,
    isIdentifying,
    isNationalFormOf,
    listNationalForms,
} from "../contacts/detailIdentity";
import { EMAIL_KIND, PHONE_KIND } from "../contacts/detailKinds";
import { UNNAMED } from "../import/normalizeRecord";
import { foldText } from "../text/fold";

// Each function resolves with arrays of the items that share a key.

const groupInSlices = async (items, getKey) => {
    const itemsByKey = new Map();
    await forEachInSlices(items, item =>
        appendToGroup(itemsByKey, getKey(item), item),
    );
    return itemsByKey;
};

const listSharedBuckets = itemsByKey => {
    const buckets = [];
    itemsByKey.forEach(items => items.length > 1 && buckets.push(items));
    return buckets;
};

export const bucketNames = async entries =>
    listSharedBuckets(
        await groupInSlices(
            entries.filter(entry => entry.name !== UNNAMED),
            entry =>
                foldText(entry.name)
                    .split(/[\s,]+/)
                    .sort()
                    .join(" "),
        ),
    );

export const bucketEmails = async emails =>
    listSharedBuckets(
        await groupInSlices(
            emails.filter(email => isIdentifying(EMAIL_KIND, email)),
            email => getDetailKey(EMAIL_KIND, email),
        ),
    );

export const bucketPhones = async phones => {
    const buildKey = (digits, phone) => `${digits}x${getExtension(phone)}`;
    const phonesByKey = await groupInSlices(
        phones.filter(phone => isIdentifying(PHONE_KIND, phone)),
        phone => buildKey(getSignificantDigits(phone.number), phone),
    );

    // An international number joins the bucket of its national form.
    await forEachInSlices([...phonesByKey.keys()], key => {
        const bucket = phonesByKey.get(key);
        const [phone] = bucket;
        const nationalBucket = listNationalForms(phone.number)
            .map(digits => phonesByKey.get(buildKey(digits, phone)))
            .find(
                other =>
                    other && isNationalFormOf(other[0].number, phone.number),
            );
        if (nationalBucket) {
            bucket.forEach(item => nationalBucket.push(item));
            phonesByKey.delete(key);
        }
    });
    return listSharedBuckets(phonesByKey);
};
