import { useState } from 'react';
import { AppText } from '../../components/AppText.jsx';
import { Banner } from '../../components/Banner.jsx';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { ProgressBar } from '../../components/ProgressBar.jsx';
import { ScreenFooter, ScreenScrollView } from '../../components/Screen.jsx';
import { SkeletonCards } from '../../components/Skeleton.jsx';
import { useAsyncAction } from '../../components/useAsyncAction.js';
import { useAccountActions, useAccountState } from '../../context/AccountContext.js';
import { selectIsOffline } from '../../store/selectors.js';
import { formatCount } from '../../utils/formatting.js';
import { ColumnsCard } from './ColumnsCard.jsx';
import { ImportIntroduction } from './ImportIntroduction.jsx';
import { PagedList } from './PagedList.jsx';
import { PlanSummaryCard } from './PlanSummaryCard.jsx';
import { QuestionCard } from './QuestionCard.jsx';
import { SpotMappingCard } from './SpotMappingCard.jsx';
import { useImportReview } from './useImportReview.js';

/** Returns why the import cannot start yet, or null. */
function findBlockingMessage({ parsedFile, options, spotMappings, plan }, isOffline) {
    if (parsedFile.questions.some(({ key }) => options[key] === undefined)) {
        return 'Answer each question to continue.';
    }
    if (spotMappings.some(({ spot, isSkipped }) => !spot && !isSkipped)) {
        return 'Choose a spot for each name, or skip it.';
    }
    if (plan.sessionValues.length === 0) {
        return 'There’s nothing new to import.';
    }
    return isOffline ? 'Importing needs a connection.' : null;
}

const renderRowError = ({ line, message }) => (
    <AppText key={line} variant="detail" color="textMuted">
        <AppText variant="detailStrong" color="warning">
            Line {line}
        </AppText>{' '}
        {message}
    </AppText>
);

/** `filePicking` is the useAsyncAction result that chooses another file. */
export const ImportReview = ({ text, filePicking, onImported }) => {
    const { importSessions } = useAccountActions();
    const isOffline = useAccountState(selectIsOffline);
    const review = useImportReview(text);
    const { parsedFile, spotMappings, plan, options, updateOptions } = review;
    const [processedCount, setProcessedCount] = useState(0);
    const importing = useAsyncAction(async () =>
        onImported(await importSessions(plan.sessionValues, setProcessedCount)),
    );

    if (!plan) {
        return (
            <ScreenScrollView>
                <SkeletonCards label="Reading the file" heights={[120, 180, 300]} />
            </ScreenScrollView>
        );
    }
    const { headers, columns, questions, notices } = parsedFile;
    const fileErrors =
        questions.length > 0 ? [] : parsedFile.errors.filter(({ line }) => line === null);
    if (headers.length === 0) {
        return (
            <ImportIntroduction
                filePicking={filePicking}
                fileErrorMessage={fileErrors[0].message}
            />
        );
    }
    const blockingMessage = findBlockingMessage(review, isOffline);

    return (
        <>
            <ScreenScrollView hasFooter>
                {fileErrors.map(({ message }) => (
                    <Banner key={message} tone="error" title={message} />
                ))}
                {questions.map((question) => (
                    <QuestionCard
                        key={question.key}
                        question={question}
                        answer={options[question.key]}
                        onAnswer={(answer) => updateOptions({ [question.key]: answer })}
                    />
                ))}
                {parsedFile.rows.length > 0 && <PlanSummaryCard plan={plan} notices={notices} />}
                {spotMappings.length > 0 && (
                    <SpotMappingCard
                        spots={review.spots}
                        spotMappings={spotMappings}
                        onChooseSpot={review.chooseSpot}
                    />
                )}
                {plan.rowErrors.length > 0 && (
                    <Card title="Unusable rows" detail="Left out">
                        <PagedList gap="s" items={plan.rowErrors} renderItem={renderRowError} />
                    </Card>
                )}
                <ColumnsCard
                    headers={headers}
                    columns={columns}
                    onChange={(newColumns) => updateOptions({ columns: newColumns })}
                />
            </ScreenScrollView>
            <ScreenFooter>
                <InlineMessage tone="warning" message={blockingMessage} />
                <InlineMessage
                    tone="error"
                    message={
                        importing.errorMessage &&
                        `${importing.errorMessage} Nothing is imported twice.`
                    }
                />
                {importing.isBusy && (
                    <ProgressBar
                        label="Importing"
                        fraction={processedCount / plan.sessionValues.length}
                    />
                )}
                <Button
                    label={
                        blockingMessage
                            ? 'Import'
                            : `Import ${formatCount(plan.sessionValues.length, 'session')}`
                    }
                    disabled={blockingMessage !== null}
                    isBusy={importing.isBusy || !review.isCurrent}
                    onPress={importing.runAction}
                />
            </ScreenFooter>
        </>
    );
};
