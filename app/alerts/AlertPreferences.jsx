import { MIN_SCORE_RANGE } from '@swellback/domain';
import debounce from 'lodash/debounce.js';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { DateTimeField } from '../../components/DateTimeField.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { Column, Row } from '../../components/Layout.jsx';
import { CaptionedSlider } from '../../components/StepSlider.jsx';
import { Toggle } from '../../components/Toggle.jsx';
import { useAccountActions } from '../../context/AccountContext.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { getRatingUnlockText } from '../forecast/ratingUnlockText.js';
import { AlertPreview } from './AlertPreview.jsx';

/** A drag or a screen reader changes the score in many steps; only the last is written. */
const SCORE_SAVE_DELAY_MS = 400;

export const AlertPreferences = ({ spot, rule, sessions, maxScore }) => {
    const { updateAlertPreferences } = useAccountActions();
    const [errorMessage, setErrorMessage] = useState(null);
    const [draftScore, setDraftScore] = useState(null);
    const minScore = draftScore ?? rule.minScore;
    const unlockText = getRatingUnlockText(sessions);

    const savePreferences = (fields) =>
        updateAlertPreferences(spot.id, fields).then(
            () => setErrorMessage(null),
            (error) => setErrorMessage(getErrorMessage(error)),
        );

    const [scheduleScoreSave] = useState(() =>
        debounce(async (score) => {
            await savePreferences({ minScore: score });
            setDraftScore((currentScore) => (currentScore === score ? null : currentScore));
        }, SCORE_SAVE_DELAY_MS),
    );

    const changeMinScore = (score) => {
        setDraftScore(score);
        scheduleScoreSave(score);
    };

    return (
        <>
            <View>
                <CaptionedSlider
                    caption="Minimum score"
                    label="Minimum score"
                    value={minScore}
                    valueText={String(minScore)}
                    range={MIN_SCORE_RANGE}
                    onChange={changeMinScore}
                />
                <AlertPreview spot={spot} rule={{ ...rule, minScore }} />
            </View>
            {minScore > maxScore && (
                <InlineMessage
                    tone="warning"
                    message={`Your ratings here can score up to ${maxScore}, so no day will reach ${minScore}.`}
                />
            )}
            <Row gap="s">
                <DateTimeField
                    label="Quiet from"
                    mode="time"
                    value={rule.quietStart}
                    onChange={(quietStart) => savePreferences({ quietStart })}
                />
                <DateTimeField
                    label="Until"
                    mode="time"
                    value={rule.quietEnd}
                    onChange={(quietEnd) => savePreferences({ quietEnd })}
                />
            </Row>
            {rule.quietStart === rule.quietEnd && (
                <InlineMessage message="Equal times mean no quiet hours." />
            )}
            <Row gap="m">
                <Column fill>
                    <AppText>Days you’d likely rate 7+</AppText>
                    <AppText variant="detail" color="textMuted">
                        {unlockText ? `${unlockText} to unlock` : 'Alert on these too'}
                    </AppText>
                </Column>
                <Toggle
                    label="Also alert on days predicted at 7 or more"
                    isOn={rule.includesPredictedDays}
                    disabled={unlockText !== null && !rule.includesPredictedDays}
                    onChange={(includesPredictedDays) => savePreferences({ includesPredictedDays })}
                />
            </Row>
            <InlineMessage tone="error" message={errorMessage} />
        </>
    );
};
