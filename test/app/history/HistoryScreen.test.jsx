import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range.js';
import { buildSession, buildSnapshot, buildSpot } from '../../support/fixtures.js';
import {
    advanceTime,
    openTab,
    pressButton,
    pressControl,
    renderApp,
} from '../../support/render/index.jsx';

const SESSIONS = [
    buildSession({ id: 'october', rating: 9 }),
    buildSession({ id: 'december', rating: 5, startAt: '2025-12-02T09:00:00.000Z' }),
];

async function openHistory(options) {
    await renderApp({ sessions: SESSIONS, ...options });
    await openTab('History');
}

async function selectFilter(currentLabel, newLabel) {
    await pressButton(currentLabel);
    await pressControl('radio', newLabel);
    await advanceTime(1_000);
}

const listSessionDates = () =>
    screen
        .getAllByLabelText(/, rated \d+, /)
        .map(({ props }) => props.accessibilityLabel.split(',')[0]);

test('sessions are listed newest first', async () => {
    await openHistory();
    expect(listSessionDates()).toEqual(['2 December 2025', '14 October 2025']);
});

test('the rating filter hides lower ratings', async () => {
    await openHistory();
    await selectFilter('Any rating', 'Rated 8+');
    expect(listSessionDates()).toEqual(['14 October 2025']);
});

test('a spot filter without results has its own state', async () => {
    await openHistory({ spots: [buildSpot(), buildSpot({ id: 'spot-2', name: 'Baleal' })] });
    await selectFilter('All spots', 'Baleal');
    expect(screen.getByRole('heading', { name: 'No sessions match' })).toBeOnTheScreen();
});

test('the best conditions count only sessions rated 8 or more', async () => {
    await openHistory();
    expect(screen.getByText('1 rated 8+')).toBeOnTheScreen();
});

test('the rating chart draws one point per session', async () => {
    const sessions = range(6).map((index) =>
        buildSession({
            id: `session-${index}`,
            rating: 4 + index,
            snapshot: buildSnapshot({ waveHeightM: 1 + index / 5 }),
        }),
    );
    await openHistory({ sessions });
    await pressButton(/^What works here/);
    const chart = screen.getByLabelText('Ratings against waves');
    const [plot] = chart.findAll(({ props }) => props.onLayout);
    fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300, height: 132 } } });
    expect(chart.findAllByType('skCircle')).toHaveLength(6);
});
