import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const mapMethods = {
    animateToRegion: jest.fn(),
    pointForCoordinate: async () => ({ x: 180, y: 200 }),
};

const MapView = ({ ref, onMapReady, ...mapProps }) => {
    useImperativeHandle(ref, () => mapMethods);
    useEffect(() => {
        onMapReady();
    }, [onMapReady]);
    return <View {...mapProps} />;
};

/** Replaces react-native-maps, which cannot be imported without its native module. */
export const mapsModule = {
    __esModule: true,
    default: MapView,
    Marker: View,
    PROVIDER_GOOGLE: 'google',
};
