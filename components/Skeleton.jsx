import { View } from 'react-native';
import { RADII } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { Card } from './Card.jsx';
import { Column } from './Layout.jsx';

export const SkeletonLine = ({ width, height = 14 }) => {
    const { colors } = useTheme();
    return (
        <View
            style={{
                width,
                height,
                borderRadius: RADII.badge,
                backgroundColor: colors.surfaceVariant,
            }}
        />
    );
};

/** Placeholder cards, one for each of the `heights` that the loaded content will have. */
export const SkeletonCards = ({ label, heights }) => (
    <Column gap="m" accessible role="progressbar" aria-label={label}>
        {heights.map((height, index) => (
            <Card key={index} style={{ height }}>
                <SkeletonLine width="40%" />
                <SkeletonLine width="70%" />
            </Card>
        ))}
    </Column>
);
