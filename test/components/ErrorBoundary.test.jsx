import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { AppProviders } from '../../app/AppProviders.jsx';
import { pressButton } from '../support/render/index.jsx';

test('a screen that throws is replaced by a message that can retry it', async () => {
    // React logs each error that a boundary catches.
    console.error.mockImplementation(() => {});
    const Content = jest.fn(() => {
        throw new Error('Simulated render failure');
    });
    render(
        <AppProviders>
            <Content />
        </AppProviders>,
    );
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();

    Content.mockReturnValue(<Text>Recovered</Text>);
    await pressButton('Try again');
    expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
