import {
    mockAndroidDialogDateChange,
    mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { render } from '@testing-library/react-native';
import { NativeDateTimePicker } from '../../components/NativeDateTimePicker.jsx';
import { advanceTime } from '../support/render/interactions.js';

const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };

const createPicker = () => <NativeDateTimePicker mode="date" value="2025-03-09" {...handlers} />;

test('a date late in the device’s day keeps its digits', async () => {
    mockAndroidDialogDateChange(new Date(2019, 5, 1, 23, 30));
    render(createPicker());
    await advanceTime();
    expect(handlers.onConfirm).toHaveBeenCalledWith('2019-06-01');
});

test('a dismissed dialog cancels once, and a render does not reopen it', async () => {
    mockAndroidDialogDismissal();
    render(createPicker()).rerender(createPicker());
    await advanceTime();
    expect(handlers.onCancel).toHaveBeenCalledTimes(1);
});
