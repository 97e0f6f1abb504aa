import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { systemService } from '../../services/system.js';

jest.mock('expo-localization');

test('getLocale has defaults for the settings that a phone may not report', () => {
    getCalendars.mockReturnValue([{ timeZone: null, uses24hourClock: null }]);
    getLocales.mockReturnValue([{ regionCode: null }]);
    expect(systemService.getLocale()).toEqual({
        regionCode: null,
        timezone: 'UTC',
        uses24HourClock: true,
    });
});

test('onForeground reports only the active state', () => {
    const listener = jest.fn();
    systemService.onForeground(listener);
    const [, handleChange] = AppState.addEventListener.mock.lastCall;
    ['inactive', 'background', 'active'].forEach((appState) => handleChange(appState));
    expect(listener).toHaveBeenCalledTimes(1);
});
