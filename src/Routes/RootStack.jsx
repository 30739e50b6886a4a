import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { BottomBarContext } from "../Components/ScreenFrame";
import { useColors } from "../Config/theme";
import AgendaScreen from "../Screens/agenda/AgendaScreen";
import UndoBar from "../Screens/common/UndoBar";
import ContactDetailScreen from "../Screens/detail/ContactDetailScreen";
import DuplicatesScreen from "../Screens/duplicates/DuplicatesScreen";
import MergeReviewScreen from "../Screens/duplicates/MergeReviewScreen";
import ContactEditScreen from "../Screens/edit/ContactEditScreen";
import ExportScreen from "../Screens/export/ExportScreen";
import UncoveredContactsScreen from "../Screens/export/UncoveredContactsScreen";
import CustomFieldsScreen from "../Screens/fields/CustomFieldsScreen";
import GroupsScreen from "../Screens/groups/GroupsScreen";
import MemberPickerScreen from "../Screens/groups/MemberPickerScreen";
import FileImportScreen from "../Screens/import/FileImportScreen";
import ImportScreen from "../Screens/import/ImportScreen";
import ContactListScreen from "../Screens/list/ContactListScreen";
import LockScreen from "../Screens/lock/LockScreen";
import PasswordScreen from "../Screens/lock/PasswordScreen";
import OptionsScreen from "../Screens/options/OptionsScreen";
import RestoreScreen from "../Screens/options/RestoreScreen";
import SummaryScreen from "../Screens/summary/SummaryScreen";

const Stack = createNativeStackNavigator();

// The first route is the home screen. Route params carry ids, never records.
const UNLOCKED_ROUTES = {
    ContactList: ContactListScreen,
    ContactDetail: ContactDetailScreen,
    ContactEdit: ContactEditScreen,
    Summary: SummaryScreen,
    Groups: GroupsScreen,
    MemberPicker: MemberPickerScreen,
    Options: OptionsScreen,
    CustomFields: CustomFieldsScreen,
    Password: PasswordScreen,
    Agenda: AgendaScreen,
    Duplicates: DuplicatesScreen,
    MergeReview: MergeReviewScreen,
    Export: ExportScreen,
    UncoveredContacts: UncoveredContactsScreen,
    Import: ImportScreen,
    FileImport: FileImportScreen,
    Restore: RestoreScreen,
};
const LOCKED_ROUTES = { Lock: LockScreen };

// The iOS back swipe would start leaving before these screens can ask.
const GUARDED_ROUTE_NAMES = ["ContactEdit", "MemberPicker", "Restore"];

const getScreenOptions = ({ route }) => ({
    headerShown: false,
    title: "Kithfolio",
    gestureEnabled: !GUARDED_ROUTE_NAMES.includes(route.name),
});

const UNDO_BAR = <UndoBar />;

const RootStack = ({ isUnlocked }) => {
    const { page } = useColors();
    const routes = isUnlocked ? UNLOCKED_ROUTES : LOCKED_ROUTES;
    const colors = { ...DefaultTheme.colors, background: page };
    return (
        <BottomBarContext value={UNDO_BAR}>
            <NavigationContainer theme={{ ...DefaultTheme, colors }}>
                <Stack.Navigator screenOptions={getScreenOptions}>
                    {Object.entries(routes).map(([name, component]) => (
                        <Stack.Screen
                            key={name}
                            name={name}
                            component={component}
                        />
                    ))}
                </Stack.Navigator>
            </NavigationContainer>
        </BottomBarContext>
    );
};

export default RootStack;
