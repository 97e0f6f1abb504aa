import { groupHoursByDay, hasHourEnded } from '@swellback/domain';
import { useCallback, useMemo, useRef, useState } from 'react';
import { Banner } from '../../components/Banner.jsx';
import { SourceCredit } from '../../components/SourceCredit.jsx';
import { useNowMs, useTodayDate } from '../../context/AccountContext.js';
import { DayStrip } from './DayStrip.jsx';
import { ForecastHeadline } from './ForecastHeadline.jsx';
import { HourSheet } from './HourSheet.jsx';
import { Timeline } from './timeline/Timeline.jsx';

/** The loaded forecast: headline, day strip, timeline and hour sheet, kept in step. */
export const ForecastWeek = ({ spot, sessions, scoredHours, tideEvents, initialHourTime }) => {
    const nowMs = useNowMs();
    const todayDate = useTodayDate(spot.timezone);
    const timelineRef = useRef(null);
    const hours = useMemo(
        () =>
            scoredHours.filter(
                (hour) => hour.localDate >= todayDate || hour === scoredHours.at(-1),
            ),
        [scoredHours, todayDate],
    );
    const days = useMemo(() => groupHoursByDay(hours, todayDate), [hours, todayDate]);

    const findHour = (timeMs) => hours.find((hour) => hour.timeMs === timeMs);
    const currentHour = hours.find((hour) => !hasHourEnded(hour, nowMs));
    // An old cache may lack the requested hour, whose sheet then opens when the refresh arrives.
    const requestedTimeMs = Date.parse(initialHourTime);
    const initialHour = findHour(requestedTimeMs) ?? currentHour;

    const [visibleDate, setVisibleDate] = useState(initialHour.localDate);
    const [selectedTimeMs, setSelectedTimeMs] = useState(requestedTimeMs);
    const [isSheetOpen, setIsSheetOpen] = useState(initialHourTime !== undefined);
    const selectedHour = findHour(selectedTimeMs);

    const openHour = useCallback((timeMs) => {
        setSelectedTimeMs(timeMs);
        setIsSheetOpen(true);
    }, []);

    const revealHour = (hour) => {
        timelineRef.current.scrollToHour(hour);
        openHour(hour.timeMs);
    };

    const scrollToDay = (day) => {
        const firstDaylightHour = day.hours.find((hour) => hour.isDaylight) ?? day.hours[0];
        timelineRef.current.scrollToHour(
            day.localDate === todayDate ? currentHour : (day.bestHour ?? firstDaylightHour),
        );
    };

    return (
        <>
            {requestedTimeMs < hours[0].timeMs && (
                <Banner
                    icon="time-outline"
                    title="That hour has passed"
                    message="This is the forecast from today."
                />
            )}
            <ForecastHeadline
                spot={spot}
                sessions={sessions}
                hours={hours}
                onPressHour={revealHour}
            />
            <DayStrip days={days} selectedDate={visibleDate} onSelectDay={scrollToDay} />
            <Timeline
                // A new first hour shifts every column, so the timeline reopens at `initialHour`.
                key={`${hours[0].timeMs}/${hours.length}`}
                ref={timelineRef}
                spot={spot}
                sessions={sessions}
                hours={hours}
                tideEvents={tideEvents}
                initialHour={initialHour}
                selectedHour={selectedHour}
                visibleDate={visibleDate}
                onVisibleDateChange={setVisibleDate}
                onPressHour={openHour}
            />
            <SourceCredit source={currentHour.snapshot.source} />
            {isSheetOpen && selectedHour && (
                <HourSheet
                    spot={spot}
                    sessions={sessions}
                    hour={selectedHour}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
};
