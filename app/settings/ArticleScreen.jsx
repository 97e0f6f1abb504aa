import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { Column } from '../../components/Layout.jsx';
import { Screen, ScreenScrollView } from '../../components/Screen.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { useAccountState } from '../../context/AccountContext.js';
import { buildArticles } from './articles.js';

/** Route parameter: `articleName`, a key of buildArticles' result. */
export const ArticleScreen = ({ route }) => {
    const spots = useAccountState((state) => state.spots);
    const { overline, title, sections } = buildArticles(spots)[route.params.articleName];
    return (
        <Screen>
            <ScreenHeader overline={overline} title={title} isPushed />
            <ScreenScrollView>
                {sections.map(({ heading, text, textVariant }) => (
                    <Card key={heading}>
                        <Column gap="xs">
                            <AppText role="heading" variant="cardTitle">
                                {heading}
                            </AppText>
                            <AppText variant={textVariant} color="textMuted" selectable>
                                {text}
                            </AppText>
                        </Column>
                    </Card>
                ))}
            </ScreenScrollView>
        </Screen>
    );
};
