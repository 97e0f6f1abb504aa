import Constants from 'expo-constants';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useTheme } from '../../context/ThemeContext.jsx';
import { logHandledError } from '../../utils/logging.js';
import { PinOverlay } from './PinOverlay.jsx';

const convertToCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

function convertToMapRegion(region) {
    return {
        ...convertToCoordinate(region),
        latitudeDelta: region.spanDeg / 2,
        longitudeDelta: region.spanDeg,
    };
}

/** Moves to `region` when it changes, and draws `children` over `pin` while the map is at rest. */
export const NativeSpotMap = ({ region, topInset, pin, onPressPoint, children }) => {
    const { colors, isDark } = useTheme();
    const mapRef = useRef(null);
    const [initialRegion] = useState(region);
    const [isMapReady, setIsMapReady] = useState(false);
    const [pinPosition, setPinPosition] = useState(null);

    const updatePinPosition = useCallback(() => {
        if (pin && isMapReady) {
            mapRef.current
                .pointForCoordinate(convertToCoordinate(pin))
                .then(setPinPosition, logHandledError);
        }
    }, [pin, isMapReady]);

    useEffect(updatePinPosition, [updatePinPosition]);

    useEffect(() => {
        // Android's animateToRegion throws on a map that has no size yet; initialRegion waits.
        if (isMapReady && region !== initialRegion) {
            mapRef.current.animateToRegion(convertToMapRegion(region));
        }
    }, [region, initialRegion, isMapReady]);

    const handlePress = ({ nativeEvent: { coordinate } }) =>
        onPressPoint({ lat: coordinate.latitude, lon: coordinate.longitude });

    return (
        <>
            <MapView
                ref={mapRef}
                testID="spot-map"
                // Android always uses Google Maps; iOS falls back to Apple's without a key.
                provider={Constants.expoConfig.extra.hasIosMapsKey ? PROVIDER_GOOGLE : undefined}
                initialRegion={convertToMapRegion(initialRegion)}
                userInterfaceStyle={isDark ? 'dark' : 'light'}
                // Android applies padding to the native map at once, so that must exist.
                mapPadding={
                    isMapReady ? { top: topInset, right: 0, bottom: 0, left: 0 } : undefined
                }
                // The dial's bearings assume that north is up.
                rotateEnabled={false}
                pitchEnabled={false}
                toolbarEnabled={false}
                onMapReady={() => setIsMapReady(true)}
                onPress={handlePress}
                onPoiClick={handlePress}
                onLayout={updatePinPosition}
                onRegionChange={() => setPinPosition(null)}
                onRegionChangeComplete={updatePinPosition}
                style={StyleSheet.absoluteFill}
            >
                {pin && (
                    <Marker
                        coordinate={convertToCoordinate(pin)}
                        pinColor={colors.accent}
                        opacity={pinPosition ? 0 : 1}
                    />
                )}
            </MapView>
            {pinPosition && <PinOverlay position={pinPosition}>{children}</PinOverlay>}
        </>
    );
};
