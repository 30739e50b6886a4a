import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import FilterBar from "../../Components/FilterBar";
import IconButton from "../../Components/IconButton";
import { useListStore } from "../../stores/listStore";
import CriteriaChips from "./CriteriaChips";
import CriteriaDialog from "./CriteriaDialog";

const ListControls = ({ count }) => {
    const { navigate } = useNavigation();
    const filterText = useListStore(state => state.filterText);
    const setFilterText = useListStore(state => state.setFilterText);
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    return (
        <>
            <FilterBar
                text={filterText}
                count={count}
                onChangeText={setFilterText}
                onPressCount={() => navigate("Summary")}
            >
                <IconButton
                    label="Sort and conditions"
                    icon="sliders"
                    color="link"
                    background="tint"
                    onPress={() => setIsDialogOpen(true)}
                />
            </FilterBar>
            <CriteriaChips />
            {isDialogOpen && (
                <CriteriaDialog onClose={() => setIsDialogOpen(false)} />
            )}
        </>
    );
};

export default ListControls;
