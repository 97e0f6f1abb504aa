import { applyRatingWeight, explainSimilarity, RATING_RANGE } from '@swellback/domain';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Column, Row } from '../../components/Layout.jsx';
import { ProgressBar } from '../../components/ProgressBar.jsx';
import { SectionTitle } from '../../components/SectionTitle.jsx';
import { SPACING } from '../../constants/theme.js';
import { useNowMs, useUnits } from '../../context/AccountContext.js';
import { formatSessionReference } from '../../utils/formatting.js';
import { describeDifference } from './describeDifference.js';

/** Below this, a single term halves the score and is marked as the cause. */
const WEAK_TERM_SIMILARITY = 50;

/** Why an hour scores as it does: each term against the session that it matched. */
export const MatchBreakdown = ({ hour, timezone }) => {
    const units = useUnits();
    const nowMs = useNowMs();
    const session = hour.matchedSession;

    return (
        <>
            <SectionTitle
                title={`Against ${formatSessionReference(session, { timezone, nowMs })}`}
            />
            <Column gap="xs" style={styles.terms}>
                {explainSimilarity(hour.snapshot, session.snapshot).map((term) => {
                    const { label, text } = describeDifference(term, units);
                    return (
                        <Row key={label} gap="s" accessible aria-label={`${label}: ${text}`}>
                            <AppText variant="detail" style={styles.label}>
                                {label}
                            </AppText>
                            <Column fill>
                                <ProgressBar
                                    label={label}
                                    fraction={term.similarity / 100}
                                    color={
                                        term.similarity < WEAK_TERM_SIMILARITY
                                            ? 'warning'
                                            : 'accent'
                                    }
                                />
                            </Column>
                            <AppText
                                variant="detail"
                                color={
                                    term.similarity < WEAK_TERM_SIMILARITY ? 'warning' : 'textMuted'
                                }
                                align="right"
                                style={styles.difference}
                            >
                                {text}
                            </AppText>
                        </Row>
                    );
                })}
                {session.rating < RATING_RANGE.max && (
                    <AppText variant="caption" color="textMuted">
                        An exact copy of a session rated {session.rating} scores{' '}
                        {applyRatingWeight(100, session.rating)}.
                    </AppText>
                )}
            </Column>
        </>
    );
};

const styles = StyleSheet.create({
    terms: { paddingHorizontal: SPACING.xxs },
    label: { width: '33%' },
    difference: { width: '38%', maxWidth: 120 },
});
