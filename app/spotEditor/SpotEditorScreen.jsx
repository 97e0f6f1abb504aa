import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortScreen } from '../../components/screenSize.js';
import { useCloseScreen } from '../../components/useCloseScreen.js';
import { useAccountState } from '../../context/AccountContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useStyles } from '../../context/ThemeContext.jsx';
import { selectSpot } from '../../store/selectors.js';
import { triggerSelectionHaptic } from '../../utils/haptics.js';
import { DeleteSpotDialog } from './DeleteSpotDialog.jsx';
import { FacingDial } from './FacingDial.jsx';
import { getSpotRegion, getSurroundingRegion } from './mapRegions.js';
import { MapToolbar } from './MapToolbar.jsx';
import { SaveDialogs } from './SaveDialogs.jsx';
import { SpotFormPanel } from './SpotFormPanel.jsx';
import { useMapRegion } from './useMapRegion.js';
import { useSearchMode } from './useSearchMode.js';
import { useSpotForm } from './useSpotForm.js';

const TOOLBAR_HEIGHT = 64;

/** Route parameters: `spotId` to edit a spot; optionally `newSpotId` and `suggestedName` to add one. */
export const SpotEditorScreen = ({ navigation, route }) => {
    const closeScreen = useCloseScreen();
    const { spotId, newSpotId, suggestedName } = route.params ?? {};
    const styles = useStyles(createStyles);
    const { SpotMap } = useServices();
    const toolbarBottom = useSafeAreaInsets().top + TOOLBAR_HEIGHT;
    const dialRadius = useIsShortScreen() ? 58 : 92;
    // Edits are compared with the spot as it was when the screen opened.
    const [spot] = useState(useAccountState((state) => selectSpot(state, spotId)));
    const form = useSpotForm({ spot, newSpotId, suggestedName });
    const [region, setRegion] = useMapRegion(spot);
    const { isSearching, startSearch, endSearch } = useSearchMode();
    const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
    const [lastPlaceName, setLastPlaceName] = useState('');

    const dropPin = ({ lat, lon }) => {
        endSearch();
        triggerSelectionHaptic();
        form.saveAction.clearError();
        form.updateInput({ pin: { lat, lon } });
    };

    const selectPlace = (place) => {
        dropPin(place);
        setRegion(getSpotRegion(place));
        setLastPlaceName(place.name);
        if (['', lastPlaceName].includes(form.input.name)) {
            form.updateInput({ name: place.name });
        }
    };

    const handleDeleted = () => {
        setIsDeleteDialogOpen(false);
        form.allowExit();
        navigation.popToTop();
    };

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <View style={[styles.map, { minHeight: toolbarBottom }]}>
                <SpotMap
                    region={region}
                    topInset={toolbarBottom}
                    pin={form.input.pin}
                    onPressPoint={dropPin}
                >
                    <FacingDial
                        facingDeg={form.input.facingDeg}
                        radius={dialRadius}
                        onChange={(facingDeg) => form.updateInput({ facingDeg })}
                    />
                </SpotMap>
                <MapToolbar
                    isSearching={isSearching}
                    onBack={isSearching ? endSearch : closeScreen}
                    onStartSearch={startSearch}
                    onSelectPlace={selectPlace}
                    onLocate={(point) => setRegion(getSurroundingRegion(point))}
                />
            </View>
            {!isSearching && (
                <SpotFormPanel form={form} onDelete={spot && (() => setIsDeleteDialogOpen(true))} />
            )}
            <SaveDialogs form={form} />
            {isDeleteDialogOpen && (
                <DeleteSpotDialog
                    spot={spot}
                    onDeleted={handleDeleted}
                    onCancel={() => setIsDeleteDialogOpen(false)}
                />
            )}
            {form.discardDialog}
        </KeyboardAvoidingView>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        // The map stops above the panel, which keeps the map provider's logo uncovered.
        screen: { flex: 1, backgroundColor: colors.mapSea },
        map: { flex: 1, overflow: 'hidden' },
    });
