import { ActivityIndicator } from 'react-native';
import { useTheme } from '../context/ThemeContext.jsx';

export const Spinner = ({ color = 'accent' }) => {
    const { colors } = useTheme();
    return <ActivityIndicator accessibilityLabel="Loading" color={colors[color]} />;
};
