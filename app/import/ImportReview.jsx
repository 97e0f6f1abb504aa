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
import { useDiscardGuard } from '../../components/useDiscardGuard.jsx';
import { useAccountActions, useAccountState } from '../../context/AccountContext.js';
import { selectIsOffline } from '../../store/selectors.js';
import { formatCount } from '../../utils/formatting.js';
import { ColumnsCard } from './ColumnsCard.jsx';
import { ImportIntroduction } from './ImportIntroduction.jsx';
import { PagedList } from './PagedList.jsx';
import { ImportSummaryCard } from './ImportSummaryCard.jsx';
import { QuestionCard } from './QuestionCard.jsx';
import { SpotMappingCard } from './SpotMappingCard.jsx';
import { useImportReview } from './useImportReview.js';

/** Returns why the import cannot start yet, or null. */
function findBlockingMessage({ parsedFile, options, spotMappings, importPlan }, isOffline) {
    if (parsedFile.questions.some(({ key }) => options[key] === undefined)) {
        return 'Answer each question to continue.';
    }
    if (spotMappings.some(({ spot, isSkipped }) => !spot && !isSkipped)) {
        return 'Choose a spot for each name, or skip it.';
    }
    if (importPlan.sessionValues.length === 0) {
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

/** `pickFileAction` is the useAsyncAction result that chooses another file. */
export const ImportReview = ({ text, pickFileAction, onImported }) => {
    const { importSessions } = useAccountActions();
    const isOffline = useAccountState(selectIsOffline);
    const review = useImportReview(text);
    const { parsedFile, spotMappings, importPlan, options, updateOptions } = review;
    const { discardDialog } = useDiscardGuard(review.hasUserChoices);
    const [processedCount, setProcessedCount] = useState(0);
    const importAction = useAsyncAction(async () =>
        onImported(await importSessions(importPlan.sessionValues, setProcessedCount)),
    );

    if (!importPlan) {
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
                pickFileAction={pickFileAction}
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
                {parsedFile.rows.length > 0 && (
                    <ImportSummaryCard importPlan={importPlan} notices={notices} />
                )}
                {spotMappings.length > 0 && (
                    <SpotMappingCard
                        spots={review.spots}
                        spotMappings={spotMappings}
                        onChooseSpot={review.chooseSpot}
                    />
                )}
                {importPlan.rowErrors.length > 0 && (
                    <Card title="Unusable rows" detail="Left out">
                        <PagedList
                            gap="s"
                            items={importPlan.rowErrors}
                            renderItem={renderRowError}
                        />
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
                        importAction.errorMessage &&
                        `${importAction.errorMessage} Nothing is imported twice.`
                    }
                />
                {importAction.isBusy && (
                    <ProgressBar
                        label="Importing"
                        fraction={processedCount / importPlan.sessionValues.length}
                    />
                )}
                <Button
                    label={
                        blockingMessage
                            ? 'Import'
                            : `Import ${formatCount(importPlan.sessionValues.length, 'session')}`
                    }
                    disabled={blockingMessage !== null}
                    isBusy={importAction.isBusy || !review.isCurrent}
                    onPress={importAction.runAction}
                />
            </ScreenFooter>
            {discardDialog}
        </>
    );
};
