import * as Location from 'expo-location';
import { locationService } from '../../services/location.js';

jest.mock('expo-location');

test('getKnownPoint never prompts', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await locationService.getKnownPoint()).toBeNull();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('getKnownPoint gives null when the phone has no position yet', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    expect(await locationService.getKnownPoint()).toBeNull();
});

test.each([
    [true, { lat: 39.3, lon: -9.4 }],
    [false, null],
])('with granted %s, requestCurrentPoint gives %j', async (granted, expectedPoint) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
    Location.getCurrentPositionAsync.mockResolvedValue({
        coords: { latitude: 39.3, longitude: -9.4 },
    });
    expect(await locationService.requestCurrentPoint()).toEqual(expectedPoint);
});
