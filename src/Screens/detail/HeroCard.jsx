import { View } from "react-native";
import Card from "../../Components/Card";
import Column from "../../Components/Column";
import Icon from "../../Components/Icon";
import IconButton from "../../Components/IconButton";
import Pill from "../../Components/Pill";
import Row from "../../Components/Row";
import ThemedText from "../../Components/ThemedText";
import { createStylesHook, ELEVATION, RADIUS } from "../../Config/theme";
import { useSetFavorite } from "../../Hooks/useContacts";
import { useGroups } from "../../Hooks/useGroups";
import {
    getDisplayCompany,
    getDisplayName,
    getInitials,
} from "../../Rules/contacts/contact";
import { listGroupNames } from "../../Rules/groups/groups";

const MAX_LENGTH_BESIDE_AVATAR = 28;

const HeroCard = ({ contact }) => {
    const { data: groups = [] } = useGroups();
    const setFavorite = useSetFavorite();
    const styles = useStyles();
    const { isFavorite } = contact;
    const initials = getInitials(contact);
    const displayName = getDisplayName(contact);
    const company = getDisplayCompany(contact);
    const fitsBesideAvatar =
        Math.max(displayName.length, company.length) <=
        MAX_LENGTH_BESIDE_AVATAR;

    const names = (
        <Column>
            <ThemedText role="heading" variant="heading" selectable>
                {displayName}
            </ThemedText>
            {company !== "" && (
                <ThemedText variant="small" color="muted" selectable>
                    {company}
                </ThemedText>
            )}
        </Column>
    );

    return (
        <Card style={ELEVATION.hero}>
            <Row gap="gutter">
                <View aria-hidden style={styles.avatar}>
                    {initials === "" ? (
                        <Icon name="user" size={28} color="link" />
                    ) : (
                        <ThemedText
                            variant="display"
                            color="link"
                            allowFontScaling={false}
                        >
                            {initials}
                        </ThemedText>
                    )}
                </View>
                <Column isFlexible>{fitsBesideAvatar && names}</Column>
                <IconButton
                    label={
                        isFavorite
                            ? "Remove from favourites"
                            : "Add to favourites"
                    }
                    icon="star"
                    color={isFavorite ? "onBrand" : "muted"}
                    background={isFavorite ? "brand" : "inset"}
                    onPress={() =>
                        setFavorite.run({
                            contactId: contact.id,
                            isFavorite: !isFavorite,
                        })
                    }
                />
            </Row>
            {!fitsBesideAvatar && names}
            {contact.groupIds.length > 0 && (
                <Row wraps>
                    {listGroupNames(contact, groups).map(name => (
                        <Pill key={name}>{name}</Pill>
                    ))}
                </Row>
            )}
        </Card>
    );
};

export default HeroCard;

const useStyles = createStylesHook(colors => ({
    avatar: {
        width: 60,
        aspectRatio: 1,
        justifyContent: "center",
        alignItems: "center",
        backgroundColor: colors.tint,
        borderRadius: RADIUS.card,
    },
}));
