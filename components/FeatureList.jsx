import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Column, Row } from './Layout.jsx';

/** `features` are `{ icon, text }`. */
export const FeatureList = ({ features }) => (
    <Column gap="m">
        {features.map(({ icon, text }) => (
            <Row key={text} gap="m" align="flex-start">
                <Icon name={icon} color="accent" />
                <Column fill>
                    <AppText color="textMuted">{text}</AppText>
                </Column>
            </Row>
        ))}
    </Column>
);
