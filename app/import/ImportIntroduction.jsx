import { Banner } from '../../components/Banner.jsx';
import { Button } from '../../components/Button.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { FeatureList } from '../../components/FeatureList.jsx';
import { ScreenFooter, ScreenScrollView } from '../../components/Screen.jsx';

const FEATURES = [
    { icon: 'document-text', text: 'Save your spreadsheet as CSV' },
    { icon: 'grid', text: 'Include spot, date and rating' },
    { icon: 'eye', text: 'Review it before it’s saved' },
];

export const ImportIntroduction = ({ pickFileAction, fileErrorMessage }) => {
    const errorMessage = pickFileAction.errorMessage ?? fileErrorMessage;
    return (
        <>
            <ScreenScrollView hasFooter>
                {errorMessage && (
                    <Banner tone="error" title="Couldn’t use that file" message={errorMessage} />
                )}
                <EmptyState
                    icon="download"
                    title="Bring your surf diary"
                    message="We add the waves, wind and tide to every session back to 2017."
                >
                    <FeatureList features={FEATURES} />
                </EmptyState>
            </ScreenScrollView>
            <ScreenFooter>
                <Button
                    label="Choose a file"
                    icon="folder-open-outline"
                    isBusy={pickFileAction.isBusy}
                    onPress={pickFileAction.runAction}
                />
            </ScreenFooter>
        </>
    );
};
