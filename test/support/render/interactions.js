import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Advances the fake timers and settles every promise that this releases. */
export function advanceTime(durationMs = 50) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role, name) {
    fireEvent.press(screen.getByRole(role, { name }));
    await advanceTime();
}

export const pressButton = (name) => pressControl('button', name);

export const openTab = (name) => pressControl('tab', name);

export function enterText(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
}

export function moveSlider(label, value) {
    fireEvent(screen.getByLabelText(label), 'valueChange', value);
}

/** Opens the field named `name` and confirms `date` in the platform's own picker. */
export async function pickDateTime(name, date) {
    if (Platform.OS === 'android') {
        jest.spyOn(DateTimePickerAndroid, 'open').mockImplementationOnce(({ onValueChange }) =>
            onValueChange({}, date),
        );
        await pressButton(name);
        return;
    }
    await pressButton(name);
    fireEvent(screen.getByTestId('system-picker'), 'change', {
        nativeEvent: { timestamp: date.getTime() },
    });
    await pressButton('Done');
}

export async function disconnectNetwork({ network }) {
    const [listener] = network.onConnectivityChange.mock.lastCall;
    await act(async () => listener(false));
}

export async function setServerDocuments({ database }, collectionName, documentsById) {
    await act(async () => database.setDocuments(collectionName, documentsById));
    await advanceTime();
}

/** The app counts as online once the session listener answers. */
export const reconnectNetwork = (services) => setServerDocuments(services, 'sessions', {});
