import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { networkService } from '../../services/network.js';

jest.mock('expo-network');

test('the current state is reported, then each change; an unknown one counts as connected', async () => {
    const listener = jest.fn();
    getNetworkStateAsync.mockResolvedValue({ isConnected: false });
    networkService.onConnectivityChange(listener);
    await jest.runAllTimersAsync();
    const [handleChange] = addNetworkStateListener.mock.lastCall;
    handleChange({ type: 'UNKNOWN' });
    expect(listener.mock.calls).toEqual([[false], [true]]);
});
