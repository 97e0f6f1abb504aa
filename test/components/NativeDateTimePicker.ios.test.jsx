import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeDateTimePicker } from '../../components/NativeDateTimePicker.jsx';
import { pressButton } from '../support/render/interactions.js';

const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };

beforeEach(() => {
    render(<NativeDateTimePicker title="Start" mode="time" value="02:30" {...handlers} />);
});

function turnWheels(date) {
    fireEvent(screen.getByTestId('system-picker'), 'change', {
        nativeEvent: { timestamp: date.getTime() },
    });
}

test('an untouched picker confirms its value', async () => {
    await pressButton('Done');
    expect(handlers.onConfirm).toHaveBeenCalledWith('02:30');
});

test('only the last position of the wheels is confirmed', async () => {
    turnWheels(new Date(2024, 0, 15, 7, 0));
    turnWheels(new Date(2024, 0, 15, 19, 5));
    await pressButton('Done');
    expect(handlers.onConfirm.mock.calls).toEqual([['19:05']]);
});

test('cancelling discards the new position', async () => {
    turnWheels(new Date(2024, 0, 15, 7, 0));
    await pressButton('Cancel');
    expect(handlers.onCancel).toHaveBeenCalledTimes(1);
    expect(handlers.onConfirm).not.toHaveBeenCalled();
});
