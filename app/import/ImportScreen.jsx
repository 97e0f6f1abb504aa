import { useState } from 'react';
import { Button } from '../../components/Button.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { Screen, ScreenScrollView } from '../../components/Screen.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { useAsyncAction } from '../../components/useAsyncAction.js';
import { useServices } from '../../context/ServicesContext.js';
import { formatCount } from '../../utils/formatting.js';
import { CSV_TOO_LARGE_MESSAGE, MAX_CSV_BYTES } from '../../utils/sessionCsv/index.js';
import { ImportIntroduction } from './ImportIntroduction.jsx';
import { ImportReview } from './ImportReview.jsx';
import { SnapshotProgressCard } from './SnapshotProgressCard.jsx';

export const ImportScreen = ({ navigation }) => {
    const { files } = useServices();
    // `name` is 'introduction', 'review' or 'done'.
    const [step, setStep] = useState({ name: 'introduction' });

    const pickFileAction = useAsyncAction(async () => {
        const file = await files.pickFile();
        if (!file) {
            return;
        }
        const isTooLarge = file.sizeBytes > MAX_CSV_BYTES;
        setStep({ name: 'introduction', errorMessage: isTooLarge ? CSV_TOO_LARGE_MESSAGE : null });
        if (!isTooLarge) {
            setStep({ name: 'review', fileName: file.name, text: await file.readText() });
        }
    });
    const pickAnotherAction = {
        icon: 'folder-open-outline',
        label: 'Choose another file',
        onPress: pickFileAction.runAction,
    };

    return (
        <Screen>
            <ScreenHeader
                overline={step.fileName ?? 'From a spreadsheet'}
                title="Import"
                isPushed
                action={step.name === 'review' && pickAnotherAction}
            />
            {step.name === 'introduction' && (
                <ImportIntroduction
                    pickFileAction={pickFileAction}
                    fileErrorMessage={step.errorMessage}
                />
            )}
            {step.name === 'review' && (
                <ImportReview
                    text={step.text}
                    pickFileAction={pickFileAction}
                    onImported={(addedCount) => setStep({ name: 'done', addedCount })}
                />
            )}
            {step.name === 'done' && (
                <ScreenScrollView>
                    <EmptyState
                        icon="checkmark"
                        title={`${formatCount(step.addedCount, 'session')} imported`}
                        message="Each one counts towards your matches as soon as it has its conditions."
                    >
                        <SnapshotProgressCard />
                        <Button
                            label="Open History"
                            onPress={() => navigation.popTo('Tabs', { screen: 'History' })}
                        />
                    </EmptyState>
                </ScreenScrollView>
            )}
        </Screen>
    );
};
