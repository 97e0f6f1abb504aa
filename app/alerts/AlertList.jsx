import { AlertRuleCard } from './AlertRuleCard.jsx';
import { PermissionBanner } from './PermissionBanner.jsx';
import { RecentAlerts } from './RecentAlerts.jsx';

export const AlertList = ({ spots }) => (
    <>
        <PermissionBanner />
        {spots.map((spot) => (
            <AlertRuleCard key={spot.id} spot={spot} />
        ))}
        <RecentAlerts spots={spots} />
    </>
);
